import type { HistoryQuery } from '@duckrow/domain/sync';
import { isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** The rows that come after a page of history, which is ordered by `time` and then `id`, both descending. */
export function olderThanPage(
  time: SQLiteColumn,
  id: SQLiteColumn,
  { before, beforeId = '' }: HistoryQuery,
): SQL {
  return before ? sql`${isNotNull(time)} and (${time}, ${id}) < (${before}, ${beforeId})` : isNotNull(time);
}

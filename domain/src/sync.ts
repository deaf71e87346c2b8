import { z } from 'zod';
import { idField, instantField } from './fields';
import type { CollectionName, RecordLists } from './records';
import { addTime, WEEK, type Instant } from './time/instants';

const CACHED_WEEKS = 8;
export const HISTORY_PAGE_SIZE = 30;
const MAX_WAIT_SECONDS = 60;

/** The answer of `GET /sync`. */
export interface Feed<Lists = RecordLists> {
  cursor: string;
  /** True when the records are a whole copy, which replaces all that the phone holds. */
  fresh: boolean;
  records: Partial<Lists>;
  removed: Partial<Record<CollectionName, string[]>>;
}

export const syncQuerySchema = z.object({
  since: z.string().optional(),
  wait: z.coerce
    .number()
    .min(0)
    .transform((seconds) => Math.min(seconds, MAX_WAIT_SECONDS))
    .default(0),
});

/** History runs newest first. A page continues from the time and id of the last item on the page before. */
export const historyQuerySchema = z.object({ before: instantField.optional(), beforeId: idField.optional() });

export type HistoryQuery = z.output<typeof historyQuerySchema>;

/** What finished before this instant is history, which phones page from the server and do not cache. */
export function historyCutoff(now: Instant): Instant {
  return addTime(now, -CACHED_WEEKS * WEEK);
}

export function hasNews<Lists>({ records, removed }: Feed<Lists>): boolean {
  return Object.keys(records).length > 0 || Object.keys(removed).length > 0;
}

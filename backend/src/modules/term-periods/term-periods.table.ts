import type { PeriodKind } from '@duckrow/domain/periods';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';

export const termPeriods = sqliteTable(
  'termPeriods',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    kind: text().$type<PeriodKind>().notNull(),
    start: text().notNull(),
    end: text().notNull(),
  },
  (table) => [index('term_periods_by_family').on(table.familyId)],
);

import type { Activity, Competition, CompetitionMode } from '@duckrow/domain/competitions/competitions';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';

export const competitions = sqliteTable(
  'competitions',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    name: text().notNull(),
    mode: text().$type<CompetitionMode>().notNull(),
    endsAt: text(),
    target: integer(),
    participantIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    activities: text({ mode: 'json' }).$type<Activity[]>().notNull(),
    totals: text({ mode: 'json' }).$type<Competition['totals']>().notNull(),
    entryCount: integer().notNull(),
    status: text().$type<Competition['status']>().notNull(),
    winnerIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
    finishedAt: text(),
  },
  (table) => [index('competitions_by_finish').on(table.familyId, table.finishedAt)],
);

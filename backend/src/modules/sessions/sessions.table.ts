import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { accounts } from '../accounts/accounts.table';

/** One signed-in device. */
export const sessions = sqliteTable(
  'sessions',
  {
    /** The hash of the token. The token itself is never stored. */
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    lastUsedAt: text().notNull(),
    /** Until when a device that signed in by code may set a password without the old one. */
    mayResetUntil: text(),
  },
  (table) => [index('sessions_by_account').on(table.accountId)],
);

export type Session = typeof sessions.$inferSelect;

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  /** Null, as is the password, for a child whom a parent added. */
  email: text().unique(),
  passwordHash: text(),
  createdAt: text().notNull(),
});

export type Account = typeof accounts.$inferSelect;

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  /** Null, as is the password, for a child whom a parent added. */
  email: text().unique(),
  passwordHash: text(),
  createdAt: text().notNull(),
});

export type Account = typeof accounts.$inferSelect;

/** An account's one open sign-in code. */
export const signInCodes = sqliteTable('signInCodes', {
  id: text()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique(),
  expiresAt: text().notNull(),
});

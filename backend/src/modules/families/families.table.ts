import type { NotNull } from 'drizzle-orm';
import { sqliteTable, text, type SQLiteTextBuilderInitial } from 'drizzle-orm/sqlite-core';

export type TextColumn = SQLiteTextBuilderInitial<'', [string, ...string[]], undefined>;

export const families = sqliteTable('families', {
  id: text().primaryKey(),
  name: text().notNull(),
  inviteCode: text().unique(),
  inviteExpiresAt: text().notNull(),
  timezone: text().notNull(),
  createdAt: text().notNull(),
});

/** The family that a row belongs to, and goes with. */
export function familyColumn(): NotNull<TextColumn> {
  return text()
    .notNull()
    .references(() => families.id, { onDelete: 'cascade' });
}

/** A family's one open invitation for another parent. */
export const parentInvites = sqliteTable('parentInvites', {
  id: familyColumn().primaryKey(),
  codeHash: text().notNull().unique(),
  expiresAt: text().notNull(),
});

import type { Language } from '@duckrow/domain/languages';
import type { Role } from '@duckrow/domain/members';
import type { NotificationTopic } from '@duckrow/domain/notifications';
import type { NotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { accounts } from '../accounts/accounts.table';
import { familyColumn, type TextColumn } from '../families/families.table';

export const members = sqliteTable(
  'members',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    authUserId: text()
      .notNull()
      .unique()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    avatarColor: text().notNull(),
    language: text().$type<Language>().notNull(),
    points: integer().notNull(),
    hasEmail: integer({ mode: 'boolean' }).notNull(),
    mutedTopics: text({ mode: 'json' }).$type<NotificationTopic[]>().notNull(),
    hearsChildren: integer({ mode: 'boolean' }).notNull(),
    joinedAt: text().notNull(),
  },
  (table) => [index('members_by_family').on(table.familyId)],
);

/** The member whom a row belongs to, and goes with. */
export function ownerColumn(): NotNull<TextColumn> {
  return text()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });
}

/** The member who did something to a row. The row stays when they leave. */
export function actorColumn(): TextColumn {
  return text().references(() => members.id, { onDelete: 'set null' });
}

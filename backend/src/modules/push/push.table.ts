import type { PushAddress } from '@duckrow/domain/notifications';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sessions } from '../sessions/sessions.table';
import type { PushAlert } from './push.sender';

/** Where a signed-in device receives pushes. */
export const pushAddresses = sqliteTable('pushAddresses', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  gateway: text().$type<PushAddress['gateway']>().notNull(),
});

/** Pushes that were saved with their change and have not been delivered yet. */
export const pushQueue = sqliteTable(
  'pushQueue',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .references(() => pushAddresses.sessionId, { onDelete: 'cascade' }),
    alert: text({ mode: 'json' }).$type<PushAlert>(),
  },
  (table) => [index('pushQueue_by_session').on(table.sessionId)],
);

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
  /** When the device's latest silent push was due, or will be. */
  silentPushAt: text(),
});

/** Pushes that were saved with their change and have not been delivered yet. */
export const pushQueue = sqliteTable(
  'pushQueue',
  {
    /** Never reused, since a push can be deleted while a gateway still has it. */
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .references(() => pushAddresses.sessionId, { onDelete: 'cascade' }),
    alert: text({ mode: 'json' }).$type<PushAlert>(),
    queuedAt: text().notNull(),
    /** Not indexed: the queue is short, and every request that pushes would pay for the index. */
    dueAt: text().notNull(),
    failures: integer().notNull().default(0),
  },
  (table) => [index('pushQueue_by_session').on(table.sessionId)],
);

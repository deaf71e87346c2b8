import { z } from 'zod';

/** What a member can switch off, for pushes and local notifications alike. */
export const NOTIFICATION_TOPICS = [
  'reminders',
  'bag',
  'jobs',
  'deadlines',
  'tasks',
  'photos',
  'competitions',
  'family',
] as const;

export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The item that a notification or a calendar entry opens. */
export const itemLinkSchema = z.object({
  kind: z.enum([
    'task',
    'job',
    'achievement',
    'submission',
    'competition',
    'reminder',
    'timetable',
    'deadline',
    'countdown',
    'book',
    'period',
    'member',
  ]),
  id: z.string(),
  weekOf: z.string().nullish(),
});

export type ItemLink = z.output<typeof itemLinkSchema>;

export const pushAddressSchema = z.object({
  token: z.string().regex(/^[\w:.-]{1,4096}$/),
  /** A development build's iOS token only works with Apple's sandbox. */
  gateway: z.enum(['apns', 'apns-sandbox', 'fcm']),
});

export type PushAddress = z.output<typeof pushAddressSchema>;

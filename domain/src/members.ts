import { z } from 'zod';
import { requiredText } from './fields';
import { LANGUAGES, type Language } from './languages';
import { NOTIFICATION_TOPICS, type NotificationTopic } from './notifications';
import type { FamilyRecord } from './records';
import type { Instant } from './time/instants';

export const MAX_MEMBERS = 20;
const MAX_NAME_LENGTH = 30;

export const memberErrors = {
  'member-limit': `A family can have at most ${MAX_MEMBERS} members.`,
  'not-a-child': 'This can only be set for a child.',
};

export type Role = 'parent' | 'child';

export interface Member extends FamilyRecord {
  authUserId: string;
  role: Role;
  displayName: string;
  avatarColor: string;
  language: Language;
  points: number;
  /** False for a child whom a parent added. A parent may act for such a child. */
  hasEmail: boolean;
  mutedTopics: NotificationTopic[];
  /** Whether a parent's phone also rings with the children's reminders and warnings. */
  hearsChildren: boolean;
  joinedAt: Instant;
}

export const profileSchema = z.object({
  displayName: requiredText(MAX_NAME_LENGTH),
  avatarColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  language: z.enum(LANGUAGES),
});

export const memberEditSchema = profileSchema
  .extend({
    mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length),
    hearsChildren: z.boolean(),
  })
  .partial();

export type Profile = z.output<typeof profileSchema>;
export type MemberEdit = z.output<typeof memberEditSchema>;

/** Whether a member may send photos and add records in a child's name. */
export function mayActFor(member: Member, child: Member): boolean {
  return member.id === child.id || (member.role === 'parent' && !child.hasEmail);
}

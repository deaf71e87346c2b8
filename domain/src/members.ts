import { z } from 'zod';
import { idField, requiredText } from './fields';
import { LANGUAGES, type Language } from './languages';
import { NOTIFICATION_TOPICS, type NotificationTopic } from './notifications';
import type { FamilyRecord, Origin } from './records';
import { DAY, timeBetween, type Instant } from './time/instants';

export const MAX_MEMBERS = 20;
const MAX_NAME_LENGTH = 30;
const NEW_PARENT_DAYS = 7;

export const memberErrors = {
  'member-limit': `A family can have at most ${MAX_MEMBERS} members.`,
  'not-a-child': 'This can only be set for a child.',
  'parent-stays': `A parent can be removed only by an earlier one, within ${NEW_PARENT_DAYS} days of joining.`,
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

export const newChildSchema = profileSchema.partial({ language: true }).extend({ id: idField });

export const memberEditSchema = profileSchema
  .extend({
    mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length),
    hearsChildren: z.boolean(),
  })
  .partial();

export type Profile = z.output<typeof profileSchema>;
export type NewChild = z.output<typeof newChildSchema>;
export type MemberEdit = z.output<typeof memberEditSchema>;

type Newcomer = Profile & Pick<Member, 'id' | 'role' | 'authUserId' | 'hasEmail'>;

export function buildMember(newcomer: Newcomer, { family, now }: Pick<Origin, 'family' | 'now'>): Member {
  return {
    ...newcomer,
    familyId: family.id,
    points: 0,
    mutedTopics: [],
    hearsChildren: false,
    joinedAt: now,
  };
}

/** A child whom a parent adds. `authUserId` is blank until the server has made their account. */
export function buildChild(input: NewChild, origin: Origin): Member {
  const language = input.language ?? origin.member.language;
  return buildMember({ ...input, language, role: 'child', authUserId: '', hasEmail: false }, origin);
}

export function applyMemberEdit(member: Member, edit: MemberEdit): Member {
  return { ...member, ...edit };
}

/** Whether a member may change another's name, colour and language. */
export function mayEditProfile(editor: Member, member: Member): boolean {
  return editor.id === member.id || (editor.role === 'parent' && member.role === 'child');
}

/** A parent may remove a child, and for a week a parent who joined after them. */
export function mayRemove(remover: Member, member: Member, now: Instant): boolean {
  if (remover.role !== 'parent') return false;
  if (member.role === 'child') return true;
  return remover.joinedAt < member.joinedAt && timeBetween(member.joinedAt, now) < NEW_PARENT_DAYS * DAY;
}

/** Whether a member may send photos and add records in a child's name. */
export function mayActFor(member: Member, child: Member): boolean {
  return member.id === child.id || (member.role === 'parent' && !child.hasEmail);
}

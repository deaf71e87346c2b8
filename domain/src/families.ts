import { z } from 'zod';
import { codeField, timeZoneField, titleField } from './fields';
import { profileSchema, type Member } from './members';
import type { Instant } from './time/instants';

export const INVITE_CODE_LENGTH = 6;
export const FAMILY_CODE_DAYS = 7;
export const PARENT_CODE_HOURS = 48;

export const familyErrors = {
  'no-family': 'Create or join a family first.',
  'already-in-family': 'This account belongs to a family already.',
  'wrong-code': 'That code is wrong or has run out.',
};

export interface Family {
  id: string;
  name: string;
  /** The code that joins a child. Null in what children receive. */
  inviteCode: string | null;
  inviteExpiresAt: Instant;
  timezone: string;
  createdAt: Instant;
}

export interface Membership {
  member: Member;
  family: Family;
}

/** The answer of `GET /me`. */
export type MembershipOrNone = Membership | { member: null; family: null };

export interface OneTimeCode {
  code: string;
  expiresAt: Instant;
}

const familySchema = z.object({ name: titleField, timezone: timeZoneField });

export const newFamilySchema = familySchema.extend(profileSchema.shape);
export const familyEditSchema = familySchema.partial();
export const joinFamilySchema = profileSchema.extend({ inviteCode: codeField });

export type NewFamily = z.output<typeof newFamilySchema>;
export type FamilyEdit = z.output<typeof familyEditSchema>;
export type JoinFamily = z.output<typeof joinFamilySchema>;

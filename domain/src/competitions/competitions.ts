import { z } from 'zod';
import { idField, instantField, refusal, titleField, wholeNumber } from '../fields';
import { MAX_MEMBERS, type Member } from '../members';
import type { FamilyRecord, Origin } from '../records';
import type { Instant } from '../time/instants';

const COMPETITION_MODES = ['mostPoints', 'firstTo'] as const;
export const MIN_PARTICIPANTS = 2;
export const MAX_ACTIVITIES = 50;
export const MAX_ACTIVITY_POINTS = 100;
const MAX_TARGET = 100_000;

export const competitionErrors = {
  'too-few-participants': `A competition needs at least ${MIN_PARTICIPANTS} participants.`,
  'parents-cannot-compete': 'Parents can take part only when the family has exactly one child.',
  'activity-needed': 'A competition needs at least one activity.',
  'activity-limit': `A competition can have at most ${MAX_ACTIVITIES} activities.`,
  'target-needed': 'A first-to-target competition needs a target.',
  'end-needed': 'A most-points competition needs an end.',
  'end-passed': 'The end of a competition cannot be in the past.',
  'competition-locked': 'The mode, target, end and participants cannot change once points have been logged.',
  'competition-finished': 'The competition has finished.',
  'not-a-participant': 'That member is not taking part in the competition.',
  'activity-gone': 'That activity is not part of the competition.',
};

export type CompetitionMode = (typeof COMPETITION_MODES)[number];

export interface Activity {
  id: string;
  competitionId: string;
  name: string;
  points: number;
}

export interface Competition extends FamilyRecord {
  name: string;
  mode: CompetitionMode;
  /** Null unless the mode is `mostPoints`. */
  endsAt: Instant | null;
  /** Null unless the mode is `firstTo`. */
  target: number | null;
  participantIds: string[];
  activities: Activity[];
  /** The standing points of each member who has scored, so that standings never need the entries. */
  totals: Record<string, number>;
  /** Every entry there has been, withdrawn ones included. */
  entryCount: number;
  status: 'active' | 'finished';
  winnerIds: string[];
  createdAt: Instant;
  finishedAt: Instant | null;
}

export interface PointEntry extends FamilyRecord {
  competitionId: string;
  memberId: string;
  activityId: string;
  /** As it was when logged, like `points`. */
  activityName: string;
  points: number;
  /** 1 for the first entry to arrive in its competition. */
  entryNumber: number;
  /** By the phone's clock, and for display only. */
  loggedAt: Instant;
  receivedAt: Instant;
  /** Null once that parent has left. */
  loggedBy: string | null;
  withdrawnAt: Instant | null;
  /** The photo whose approval this came with, if any. */
  submissionId: string | null;
  /** The weekly job that the photo was for, if any. The entry stays cached for longer than the photo may. */
  jobId: string | null;
}

const activitySchema = z.object({
  id: idField,
  name: titleField,
  points: wholeNumber(1, MAX_ACTIVITY_POINTS),
});

function haveDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const fieldsSchema = z.object({
  name: titleField,
  mode: z.enum(COMPETITION_MODES),
  endsAt: instantField.nullish(),
  target: wholeNumber(1, MAX_TARGET).nullish(),
  participantIds: z
    .array(idField)
    .max(MAX_MEMBERS)
    .transform((ids) => [...new Set(ids)])
    .refine((ids) => ids.length >= MIN_PARTICIPANTS, refusal('too-few-participants')),
  activities: z
    .array(activitySchema)
    .refine((activities) => activities.length > 0, refusal('activity-needed'))
    .refine((activities) => activities.length <= MAX_ACTIVITIES, refusal('activity-limit'))
    .refine(haveDistinctIds, 'Each activity needs an id of its own'),
});

export const competitionDetailsSchema = fieldsSchema
  .refine(({ mode, endsAt }) => mode !== 'mostPoints' || Boolean(endsAt), refusal('end-needed', 'endsAt'))
  .refine(({ mode, target }) => mode !== 'firstTo' || Boolean(target), refusal('target-needed', 'target'));

export const newCompetitionSchema = competitionDetailsSchema.safeExtend({ id: idField });
export const competitionEditSchema = fieldsSchema.partial();

export type CompetitionDetails = z.output<typeof competitionDetailsSchema>;
export type NewCompetition = z.output<typeof newCompetitionSchema>;
export type CompetitionEdit = z.output<typeof competitionEditSchema>;

/** Keeps the end or the target, whichever the mode uses. */
function finishLineOf({ mode, endsAt, target }: CompetitionDetails): Pick<Competition, 'endsAt' | 'target'> {
  return mode === 'firstTo'
    ? { endsAt: null, target: target ?? null }
    : { endsAt: endsAt ?? null, target: null };
}

function activitiesOf({ id, activities }: NewCompetition): Activity[] {
  return activities.map((activity) => ({ ...activity, competitionId: id }));
}

export function buildCompetition(input: NewCompetition, origin: Origin): Competition {
  return {
    ...input,
    ...finishLineOf(input),
    activities: activitiesOf(input),
    familyId: origin.family.id,
    totals: {},
    entryCount: 0,
    status: 'active',
    winnerIds: [],
    createdAt: origin.now,
    finishedAt: null,
  };
}

export function applyCompetitionEdit(competition: Competition, edit: CompetitionEdit): Competition {
  const edited = { ...competition, ...edit };
  return { ...edited, ...finishLineOf(edited), activities: activitiesOf(edited) };
}

/** False from the end onwards, even before the server has named the winners. */
export function isRunning({ status, endsAt }: Competition, now: Instant): boolean {
  return status === 'active' && (endsAt === null || now < endsAt);
}

/** The terms are the mode, the target, the end and the participants. */
export function areTermsLocked(competition: Competition): boolean {
  return competition.entryCount > 0;
}

export function mayParentsTakePart(familyMembers: Member[]): boolean {
  return familyMembers.filter((member) => member.role === 'child').length === 1;
}

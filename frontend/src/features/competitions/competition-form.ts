import {
  areTermsLocked,
  competitionDetailsSchema,
  mayParentsTakePart,
  type Competition,
  type CompetitionDetails,
  type CompetitionMode,
} from '@duckrow/domain/competitions/competitions';
import { endDateOf, endsAtFor, rematchEndDate } from '@duckrow/domain/competitions/end-dates';
import { refusal } from '@duckrow/domain/fields';
import { haveSameItems } from '@duckrow/domain/lists';
import type { Member } from '@duckrow/domain/members';
import { shiftDate, type PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { dateAt } from '@duckrow/domain/time/zones';
import { z } from 'zod';

const USUAL_TARGET = 50;
const USUAL_DAYS = 7;

export interface CompetitionForm {
  name: string;
  mode: CompetitionMode;
  /** The last day. It has the name of the instant that it becomes, so that errors and changes carry over. */
  endsAt: PlainDate;
  target: number | string;
  participantIds: string[];
  activities: { id: string; name: string; points: number | string }[];
}

interface Household {
  members: Member[];
  zone: string;
  now: Instant;
}

type TypedDetails = z.input<typeof competitionDetailsSchema>;
type Terms = Omit<TypedDetails, 'name' | 'activities'>;

export function eligibleIds(members: Member[]): string[] {
  const eligible = mayParentsTakePart(members) ? members : members.filter(({ role }) => role === 'child');
  return eligible.map(({ id }) => id);
}

export function blankForm({ members, zone, now }: Household): CompetitionForm {
  return {
    name: '',
    mode: 'firstTo',
    endsAt: shiftDate(dateAt(now, zone), USUAL_DAYS),
    target: USUAL_TARGET,
    participantIds: members.filter(({ role }) => role === 'child').map(({ id }) => id),
    activities: [],
  };
}

export function editForm(competition: Competition, household: Household): CompetitionForm {
  const blank = blankForm(household);
  return {
    name: competition.name,
    mode: competition.mode,
    endsAt: endDateOf(competition, household.zone) ?? blank.endsAt,
    target: competition.target ?? blank.target,
    participantIds: competition.participantIds,
    activities: competition.activities.map(({ id, name, points }) => ({ id, name, points })),
  };
}

export function rematchForm(original: Competition, household: Household): CompetitionForm {
  const form = editForm(original, household);
  const eligible = eligibleIds(household.members);
  return {
    ...form,
    endsAt: rematchEndDate(original, household.now, household.zone) ?? form.endsAt,
    participantIds: form.participantIds.filter((id) => eligible.includes(id)),
  };
}

/** What is left in the field of the other mode is ignored. */
function typedTerms({ mode, endsAt, target, participantIds }: CompetitionForm, zone: string): Terms {
  return mode === 'firstTo'
    ? { mode, participantIds, target, endsAt: null }
    : { mode, participantIds, target: null, endsAt: endsAtFor(endsAt, zone) };
}

/** Terms can lock while the editor is open. From then on it shows, and saves, those that stand. */
function lockedTerms(edited: Competition | undefined): Terms | undefined {
  if (!edited || !areTermsLocked(edited)) return undefined;
  const { mode, endsAt, target, participantIds } = edited;
  return { mode, endsAt, target, participantIds };
}

/** Parents stay in a race when a second child joins, for as long as its participants are left alone. */
function mayRace(ids: string[], members: Member[], racingIds: string[] = []): boolean {
  const eligible = eligibleIds(members);
  return haveSameItems(ids, racingIds) || ids.every((id) => eligible.includes(id));
}

export function competitionFormSchema(
  { members, zone, now }: Household,
  edited?: Competition,
): z.ZodType<CompetitionDetails, CompetitionForm> {
  const locked = lockedTerms(edited);
  return z
    .custom<CompetitionForm>()
    .transform((form): TypedDetails => ({ ...form, ...(locked ?? typedTerms(form, zone)) }))
    .pipe(
      competitionDetailsSchema
        .refine(
          ({ endsAt }) => locked !== undefined || !endsAt || endsAt > now,
          refusal('end-passed', 'endsAt'),
        )
        .refine(
          ({ participantIds }) => mayRace(participantIds, members, edited?.participantIds),
          refusal('parents-cannot-compete', 'participantIds'),
        ),
    );
}

/** A new mode needs its end or target, even if that was left as the editor suggested it. */
export function withFinishLine(
  changes: Partial<CompetitionDetails>,
  { endsAt, target }: CompetitionDetails,
): Partial<CompetitionDetails> {
  return changes.mode ? { ...changes, endsAt, target } : changes;
}

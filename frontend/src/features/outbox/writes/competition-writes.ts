import {
  applyCompetitionEdit,
  buildCompetition,
  type Competition,
  type CompetitionEdit,
  type NewCompetition,
} from '@duckrow/domain/competitions/competitions';
import { buildPointEntry, isStanding, type NewPointEntry } from '@duckrow/domain/competitions/point-entries';
import { withEntry, withEntryWithdrawn } from '@duckrow/domain/competitions/standings';
import { findRecord, type Draft } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface CompetitionWrites {
  createCompetition: NewCompetition;
  editCompetition: Edit<CompetitionEdit>;
  logPoints: NewPointEntry;
  withdrawPoints: { id: string };
}

/** A finished result never changes, so a write that it overtook is not shown. */
function findUnfinished(draft: Draft, id: string | undefined): Competition | undefined {
  const competition = findRecord(draft.records, 'competitions', id);
  return competition?.status === 'active' ? competition : undefined;
}

function addToMember(draft: Draft, memberId: string, points: number): void {
  draft.change('members', memberId, (member) => ({ ...member, points: member.points + points }));
}

export const competitionWrites: WriteKinds<CompetitionWrites> = {
  createCompetition: {
    label: 'competitions.new',
    creates: 'competitions',
    request: (competition) => ({ method: 'POST', url: '/competitions', data: competition }),
    show: (draft, competition, origin) => draft.put('competitions', buildCompetition(competition, origin)),
    words: ({ name, activities }) => [name, ...activities.map((activity) => activity.name)],
  },
  editCompetition: {
    label: 'competitions.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/competitions/${id}`, data: changes }),
    show: (draft, { id, changes }) => {
      const competition = findUnfinished(draft, id);
      if (competition) draft.put('competitions', applyCompetitionEdit(competition, changes));
    },
    words: ({ id, changes: { name, activities = [] } }, records) => [
      name ?? findRecord(records, 'competitions', id)?.name,
      ...activities.map((activity) => activity.name),
    ],
  },
  logPoints: {
    label: 'points.title',
    creates: 'pointEntries',
    request: (entry) => ({ method: 'POST', url: '/point-entries', data: entry }),
    show: (draft, input, origin) => {
      const competition = findUnfinished(draft, input.competitionId);
      const entry = competition && buildPointEntry(input, competition, origin);
      if (!entry) return;
      draft.put('pointEntries', entry);
      draft.put('competitions', withEntry(competition, entry));
      addToMember(draft, entry.memberId, entry.points);
    },
    words: ({ competitionId, memberId, activityId }, records) => {
      const competition = findRecord(records, 'competitions', competitionId);
      return [
        competition?.activities.find((activity) => activity.id === activityId)?.name,
        findRecord(records, 'members', memberId)?.displayName,
        competition?.name,
      ];
    },
  },
  withdrawPoints: {
    label: 'competitions.unsentWithdrawal',
    request: ({ id }) => ({ method: 'POST', url: `/point-entries/${id}/withdraw`, data: {} }),
    show: (draft, { id }, { now }) => {
      const entry = findRecord(draft.records, 'pointEntries', id);
      const competition = findUnfinished(draft, entry?.competitionId);
      if (!entry || !competition || !isStanding(entry)) return;
      draft.put('pointEntries', { ...entry, withdrawnAt: now });
      draft.put('competitions', withEntryWithdrawn(competition, entry));
      addToMember(draft, entry.memberId, -entry.points);
    },
    words: ({ id }, records) => {
      const entry = findRecord(records, 'pointEntries', id);
      return [entry?.activityName, findRecord(records, 'members', entry?.memberId)?.displayName];
    },
  },
};

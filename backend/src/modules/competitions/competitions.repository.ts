import type { Competition } from '@duckrow/domain/competitions/competitions';
import { historyCutoff } from '@duckrow/domain/sync';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { competitions } from './competitions.table';

const selectByFamily = selectAllBy(competitions, competitions.familyId);
const upsertCompetition = upsertInto(competitions);
const deleteById = deleteFrom(competitions);

const ofFamily = eq(competitions.familyId, sql.placeholder('familyId'));

const selectActive = prepared((db) =>
  db
    .select()
    .from(competitions)
    .where(and(ofFamily, isNull(competitions.finishedAt)))
    .prepare(),
);

const selectFinishedSince = prepared((db) =>
  db
    .select()
    .from(competitions)
    .where(and(ofFamily, gte(competitions.finishedAt, sql.placeholder('cutoff'))))
    .prepare(),
);

export const competitionSource: RecordSource<Competition> = {
  collection: 'competitions',
  find: selectOneBy(competitions, competitions.id),
  // Finished ones stay on the phones for their final standings; only their entries become history.
  listCurrent: listCompetitions,
  audienceOf: () => 'everyone',
};

export function listCompetitions({ db, family }: FamilyScope): Competition[] {
  return selectByFamily(db, family.id);
}

export function listActiveCompetitions({ db, family }: FamilyScope): Competition[] {
  return selectActive(db).all({ familyId: family.id });
}

export function listRecentlyFinished({ db, family, now }: FamilyScope): Competition[] {
  return selectFinishedSince(db).all({ familyId: family.id, cutoff: historyCutoff(now) });
}

export function saveCompetition(scope: FamilyScope, competition: Competition): Competition {
  upsertCompetition(scope.db, competition);
  logChange(scope, competitionSource, competition);
  return competition;
}

export function deleteCompetitionRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'competitions', id);
}

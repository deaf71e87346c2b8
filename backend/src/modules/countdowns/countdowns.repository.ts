import type { Countdown } from '@duckrow/domain/countdowns';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { countdowns } from './countdowns.table';

const selectByFamily = selectAllBy(countdowns, countdowns.familyId);
const upsertCountdown = upsertInto(countdowns);
const deleteById = deleteFrom(countdowns);

export const countdownSource: RecordSource<Countdown> = {
  collection: 'countdowns',
  find: selectOneBy(countdowns, countdowns.id),
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: () => 'everyone',
};

export function saveCountdown(scope: FamilyScope, countdown: Countdown): Countdown {
  upsertCountdown(scope.db, countdown);
  logChange(scope, countdownSource, countdown);
  return countdown;
}

export function deleteCountdownRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'countdowns', id);
}

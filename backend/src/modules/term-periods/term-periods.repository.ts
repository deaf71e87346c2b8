import type { TermPeriod } from '@duckrow/domain/periods';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { termPeriods } from './term-periods.table';

const selectByFamily = selectAllBy(termPeriods, termPeriods.familyId);
const upsertPeriod = upsertInto(termPeriods);
const deleteById = deleteFrom(termPeriods);

export const termPeriodSource: RecordSource<TermPeriod> = {
  collection: 'termPeriods',
  find: selectOneBy(termPeriods, termPeriods.id),
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: () => 'everyone',
};

export function savePeriod(scope: FamilyScope, period: TermPeriod): TermPeriod {
  upsertPeriod(scope.db, period);
  logChange(scope, termPeriodSource, period);
  return period;
}

export function deletePeriodRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'termPeriods', id);
}

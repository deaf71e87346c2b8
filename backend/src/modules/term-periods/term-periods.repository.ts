import type { TermPeriod } from '@duckrow/domain/periods';
import { eq } from 'drizzle-orm';
import type { FamilyScope } from '../../context';
import { selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { termPeriods } from './term-periods.table';

const selectByFamily = selectAllBy(termPeriods, termPeriods.familyId);
const upsertPeriod = upsertInto(termPeriods);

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
  scope.db.delete(termPeriods).where(eq(termPeriods.id, id)).run();
  logRemoval(scope, 'termPeriods', id);
}

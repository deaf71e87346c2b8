import { applyPeriodEdit, buildPeriod, type NewPeriod, type PeriodEdit } from '@duckrow/domain/periods';
import type { Edit, WriteKinds } from '../write-kind';

export interface PeriodWrites {
  createPeriod: NewPeriod;
  editPeriod: Edit<PeriodEdit>;
}

export const periodWrites: WriteKinds<PeriodWrites> = {
  createPeriod: {
    label: 'periods.unsentCreate',
    creates: 'termPeriods',
    request: (period) => ({ method: 'POST', url: '/term-periods', data: period }),
    show: (draft, period, origin) => draft.put('termPeriods', buildPeriod(period, origin)),
    words: (period) => [period.start, period.end],
  },
  editPeriod: {
    label: 'periods.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/term-periods/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('termPeriods', id, (period) => applyPeriodEdit(period, changes)),
    words: ({ changes }) => [changes.start, changes.end],
  },
};

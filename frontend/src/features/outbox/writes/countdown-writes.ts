import {
  applyCountdownEdit,
  buildCountdown,
  type NewCountdown,
  type CountdownEdit,
} from '@duckrow/domain/countdowns';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface CountdownWrites {
  createCountdown: NewCountdown;
  editCountdown: Edit<CountdownEdit>;
}

export const countdownWrites: WriteKinds<CountdownWrites> = {
  createCountdown: {
    label: 'countdowns.unsentCreate',
    creates: 'countdowns',
    request: (countdown) => ({ method: 'POST', url: '/countdowns', data: countdown }),
    show: (draft, countdown, origin) => draft.put('countdowns', buildCountdown(countdown, origin)),
    words: (countdown) => [countdown.title],
  },
  editCountdown: {
    label: 'countdowns.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/countdowns/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('countdowns', id, (countdown) => applyCountdownEdit(countdown, changes)),
    words: ({ id, changes }, records) => [changes.title ?? findRecord(records, 'countdowns', id)?.title],
  },
};

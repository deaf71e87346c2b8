import {
  applyTimetableDayEdit,
  buildTimetableDay,
  type NewTimetableDay,
  type TimetableDayEdit,
} from '@duckrow/domain/timetable';
import type { Edit, WriteKinds } from '../write-kind';

export interface TimetableWrites {
  createTimetableDay: NewTimetableDay;
  editTimetableDay: Edit<TimetableDayEdit>;
}

export const timetableWrites: WriteKinds<TimetableWrites> = {
  createTimetableDay: {
    label: 'timetable.unsent',
    creates: 'timetableDays',
    request: (day) => ({ method: 'POST', url: '/timetable-days', data: day }),
    show: (draft, day, origin) => draft.put('timetableDays', buildTimetableDay(day, origin)),
    words: (day) => day.items,
  },
  editTimetableDay: {
    label: 'timetable.unsent',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/timetable-days/${id}`, data: changes }),
    show: (draft, { id, changes }) =>
      draft.change('timetableDays', id, (day) => applyTimetableDayEdit(day, changes)),
    words: ({ changes }) => changes.items ?? [],
  },
};

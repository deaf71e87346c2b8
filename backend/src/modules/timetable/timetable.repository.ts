import type { TimetableDay } from '@duckrow/domain/timetable';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { timetableDays, timetableDuplicates, type TimetableDuplicate } from './timetable.table';

export const listDaysOfChild = selectAllBy(timetableDays, timetableDays.childId);
export const findDuplicate = selectOneBy(timetableDuplicates, timetableDuplicates.id);
const selectByFamily = selectAllBy(timetableDays, timetableDays.familyId);
const upsertDay = upsertInto(timetableDays);
const deleteById = deleteFrom(timetableDays);
const upsertDuplicate = upsertInto(timetableDuplicates);

export const timetableSource: RecordSource<TimetableDay> = {
  collection: 'timetableDays',
  find: selectOneBy(timetableDays, timetableDays.id),
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: (day) => [day.childId],
};

export function saveTimetableDay(scope: FamilyScope, day: TimetableDay): TimetableDay {
  upsertDay(scope.db, day);
  logChange(scope, timetableSource, day);
  return day;
}

/** A duplicate is logged as removed, so that its phone drops it and a repeat of its create changes nothing. */
export function saveDuplicate(scope: FamilyScope, duplicate: TimetableDuplicate): void {
  upsertDuplicate(scope.db, duplicate);
  logRemoval(scope, 'timetableDays', duplicate.id);
}

export function deleteTimetableDayRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'timetableDays', id);
}

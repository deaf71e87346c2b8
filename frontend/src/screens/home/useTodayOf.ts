import type { Member } from '@duckrow/domain/members';
import { gatherToday, type Today } from '../../features/home/today';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import { useRota } from '../jobs/useRota';

export function useTodayOf(members: Member[]): Today {
  const sources = {
    rota: useRota(),
    tasks: useRecords('tasks'),
    reminders: useRecords('reminders'),
    termPeriods: useRecords('termPeriods'),
    timetableDays: useRecords('timetableDays'),
    deadlines: useRecords('deadlines'),
  };
  const memberIds = members.map((member) => member.id);
  return gatherToday(sources, memberIds, useNow());
}

import type { ItemLink } from '@duckrow/domain/notifications';
import type { NavigationProp } from '@react-navigation/native';

type Navigator = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** Opens the item that a notification or a calendar entry names. */
export function openLink(
  navigator: Navigator,
  { kind, id, weekOf }: ItemLink,
  isFromNotification = false,
): void {
  const openers: Record<ItemLink['kind'], () => void> = {
    task: () => navigator.navigate('Task', { id }),
    job: () => navigator.navigate('JobWeek', { jobId: id, weekOf: weekOf ?? undefined }),
    achievement: () => navigator.navigate('Achievement', { id }),
    submission: () => navigator.navigate('Review', { id }),
    competition: () => navigator.navigate('Competition', { id }),
    reminder: () => navigator.navigate('Reminder', { id, playsAtOnce: isFromNotification }),
    timetable: () => navigator.navigate('Timetable', { dayId: id }),
    deadline: () => navigator.navigate('Deadline', { id }),
    countdown: () => navigator.navigate('Countdowns'),
    book: () => navigator.navigate('Book', { id }),
    period: () => navigator.navigate('Periods'),
    member: () => navigator.navigate('Member', { id }),
  };
  openers[kind]();
}

import { randomUUID } from 'node:crypto';
import type { TaskDetails } from '@duckrow/domain/tasks';
import type { Household, Person } from '../household';
import { PLANTS, WASHING_UP } from '../pictures/housework';
import { BLOCKS, DOG, MESSY_BEDROOM, TIDY_BEDROOM } from '../pictures/rooms';
import type { Timeline } from '../timeline';
import { planTry, type Try } from './tries';

interface DemoTask {
  child: Person;
  details: TaskDetails;
  setOnDay: number;
  tries?: Try[];
  givenOnDay?: number;
}

function listApprovedTasks(timeline: Timeline, { mum, dad, mia, leo, ava }: Household): DemoTask[] {
  const approved = (day: number, scene: string, by: Person, comment: string): Try[] => [
    { sentAt: timeline.onDay(day, '16:20'), scene, review: { by, action: 'approve', comment } },
  ];
  return [
    {
      child: leo,
      details: { title: 'Repot the seedlings', reward: 'A new comic', icon: 'leaf' },
      setOnDay: -19,
      tries: approved(-17, PLANTS, dad, 'Green fingers!'),
      givenOnDay: -15,
    },
    {
      child: mia,
      details: { title: 'Give Biscuit a bath', reward: 'Pancakes for breakfast', icon: 'water' },
      setOnDay: -12,
      tries: approved(-10, DOG, mum, 'He smells lovely'),
      givenOnDay: -9,
    },
    {
      child: ava,
      details: { title: 'Stack your blocks', reward: 'An extra bedtime story', icon: 'star' },
      setOnDay: -7,
      tries: approved(-6, BLOCKS, dad, 'What a tower!'),
      givenOnDay: -5,
    },
    {
      child: mia,
      details: { title: 'Wash up after baking', reward: 'A trip to the pool', icon: 'sparkles' },
      setOnDay: -5,
      tries: approved(-4, WASHING_UP, mum, 'Thank you!'),
    },
  ];
}

function listActiveTasks(timeline: Timeline, { mum, dad, mia, leo, ava }: Household): DemoTask[] {
  return [
    {
      child: mia,
      details: {
        title: 'Tidy your room',
        reward: 'Pick Friday’s film',
        icon: 'bed',
        doneMeans: 'Bed made, nothing on the floor',
      },
      setOnDay: -3,
      tries: [
        {
          sentAt: timeline.onDay(-1, '16:10'),
          scene: MESSY_BEDROOM,
          review: { by: mum, action: 'decline', comment: 'Under the bed too, please' },
        },
        { sentAt: timeline.minutesAgo(48), scene: TIDY_BEDROOM },
      ],
    },
    {
      child: mia,
      details: { title: 'Brush the dog', reward: 'Half an hour of games', icon: 'paw' },
      setOnDay: -2,
      tries: [
        {
          sentAt: timeline.onDay(-1, '18:05'),
          scene: DOG,
          review: { by: dad, action: 'decline', comment: 'You missed his tail!' },
        },
      ],
    },
    { child: mia, details: { title: 'Water the plants', reward: 'Ice cream', icon: 'leaf' }, setOnDay: -1 },
    {
      child: leo,
      details: { title: 'Do the washing-up', reward: 'Football stickers', icon: 'restaurant' },
      setOnDay: -2,
      tries: [{ sentAt: timeline.minutesAgo(31), scene: WASHING_UP }],
    },
    {
      child: leo,
      details: { title: 'Clean your football boots', reward: 'Choose Sunday’s pudding', icon: 'football' },
      setOnDay: -1,
    },
    {
      child: ava,
      details: { title: 'Put your books on the shelf', reward: 'Feeding the ducks', icon: 'book' },
      setOnDay: -1,
    },
  ];
}

export function planTasks(timeline: Timeline, household: Household): void {
  const { phone } = household.mum;
  const tasks = [...listApprovedTasks(timeline, household), ...listActiveTasks(timeline, household)];

  for (const { child, details, setOnDay, tries = [], givenOnDay } of tasks) {
    const id = randomUUID();
    timeline.at(timeline.onDay(setOnDay, '07:45'), () =>
      phone.post('/tasks', { ...details, id, childId: child.id }),
    );
    for (const each of tries) planTry(timeline, child, { kind: 'task', itemId: id }, each);
    if (givenOnDay !== undefined) {
      timeline.at(timeline.onDay(givenOnDay, '18:30'), () =>
        phone.patch(`/tasks/${id}`, { rewardGiven: true }),
      );
    }
  }
}

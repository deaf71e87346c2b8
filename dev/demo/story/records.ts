import { randomUUID } from 'node:crypto';
import type { Submission } from '@duckrow/domain/submissions';
import { addTime, type Instant } from '@duckrow/domain/time/instants';
import type { ChildName, Household, Person } from '../household';
import { COVERS, printCover, type Cover } from '../pictures/covers';
import { BICYCLE, PAINTING, SWIMMING_MEDAL } from '../pictures/proud-moments';
import type { Timeline } from '../timeline';
import { TIME_TO_REVIEW } from './tries';

const BOOKS: { reader: ChildName; finishedOnDay: number; cover: Cover }[] = [
  { reader: 'mia', finishedOnDay: -38, cover: COVERS.balloon },
  { reader: 'leo', finishedOnDay: -27, cover: COVERS.moon },
  { reader: 'mia', finishedOnDay: -16, cover: COVERS.heidi },
  { reader: 'ava', finishedOnDay: -4, cover: COVERS.duckling },
  { reader: 'mia', finishedOnDay: -3, cover: COVERS.garden },
  { reader: 'leo', finishedOnDay: -2, cover: COVERS.island },
];

interface DemoAchievement {
  child: Person;
  words: { title: string; description: string };
  scene: string;
  addedAt: Instant;
  /** Without it, the achievement is still waiting. */
  praise?: string;
}

function listAchievements(timeline: Timeline, { mia, leo, ava }: Household): DemoAchievement[] {
  return [
    {
      child: ava,
      words: { title: 'Rode without stabilisers', description: 'All the way to the pond and back.' },
      scene: BICYCLE,
      addedAt: timeline.onDay(-22, '15:30'),
      praise: 'Off you go!',
    },
    {
      child: mia,
      words: { title: 'First prize for painting', description: 'It’s hanging in the school hall.' },
      scene: PAINTING,
      addedAt: timeline.onDay(-8, '16:40'),
      praise: 'I’m proud of you!',
    },
    {
      child: leo,
      words: { title: 'Swam 25 metres', description: 'A whole length without stopping!' },
      scene: SWIMMING_MEDAL,
      addedAt: timeline.minutesAgo(12),
    },
  ];
}

async function approveAchievement({ phone }: Person, achievementId: string, comment: string): Promise<void> {
  const submissions = await phone.get<Submission[]>('/submissions');
  for (const { id, itemId } of submissions) {
    if (itemId === achievementId) await phone.post(`/submissions/${id}/approve`, { comment });
  }
}

export function planRecords(timeline: Timeline, household: Household): void {
  for (const { reader, finishedOnDay, cover } of BOOKS) {
    const { id: childId, phone } = household[reader];
    const book = {
      id: randomUUID(),
      childId,
      title: cover.titleLines.join(' '),
      author: cover.author,
      finishedOn: timeline.day(finishedOnDay),
    };
    timeline.at(timeline.onDay(finishedOnDay, '16:00'), async () =>
      phone.post('/books', { ...book, coverPath: await phone.upload(await printCover(cover)) }),
    );
  }

  for (const { child, words, scene, addedAt, praise } of listAchievements(timeline, household)) {
    const id = randomUUID();
    timeline.at(addedAt, async () => {
      const photoPath = await child.phone.uploadPhotoOf(scene);
      await child.phone.post('/achievements', { ...words, id, childId: child.id, photoPath });
    });
    if (praise)
      timeline.at(addTime(addedAt, TIME_TO_REVIEW), () => approveAchievement(household.dad, id, praise));
  }
}

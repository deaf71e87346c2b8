import { randomUUID } from 'node:crypto';
import type { CompetitionDetails } from '@duckrow/domain/competitions/competitions';
import { endsAtFor } from '@duckrow/domain/competitions/end-dates';
import { addTime, MINUTE } from '@duckrow/domain/time/instants';
import type { Household, Person } from '../household';
import type { Timeline } from '../timeline';

type Activity = CompetitionDetails['activities'][number];

interface DemoRace {
  details: Omit<CompetitionDetails, 'participantIds'>;
  startsOnDay: number;
  /** What each child did, one thing a day from the start. */
  lanes: [Person, Activity[]][];
}

function activity(name: string, points: number): Activity {
  return { id: randomUUID(), name, points };
}

function finishedRace({ mia, leo, ava }: Household): DemoRace {
  const [weed, sweep] = [activity('Weed a flower bed', 10), activity('Sweep the path', 5)];
  return {
    details: { name: 'Garden dash', mode: 'firstTo', target: 40, activities: [weed, sweep] },
    startsOnDay: -40,
    lanes: [
      [mia, [sweep, weed, sweep, weed, sweep]],
      [leo, [weed, sweep, weed, sweep, weed]],
      [ava, [sweep, sweep, weed]],
    ],
  };
}

function raceToTarget({ mia, leo, ava }: Household): DemoRace {
  const tidy = activity('Tidy up', 10);
  const practise = activity('Practise music', 6);
  const table = activity('Lay the table', 3);
  const shoes = activity('Line up the shoes', 2);
  return {
    details: {
      name: 'Helping hands',
      mode: 'firstTo',
      target: 50,
      activities: [tidy, practise, table, shoes],
    },
    startsOnDay: -6,
    lanes: [
      [ava, [table, shoes, table, shoes, shoes, table]],
      [leo, [tidy, table, practise, shoes, table, practise]],
      [mia, [practise, tidy, shoes, practise, practise, tidy]],
    ],
  };
}

function raceToDate(timeline: Timeline, { mia, leo, ava }: Household): DemoRace {
  const read = activity('Read for 20 minutes', 5);
  const aloud = activity('Read to someone', 8);
  const finish = activity('Finish a book', 20);
  const endsAt = endsAtFor(timeline.day(9), timeline.zone);
  return {
    details: { name: 'Bookworm cup', mode: 'mostPoints', endsAt, activities: [read, aloud, finish] },
    startsOnDay: -5,
    lanes: [
      [mia, [read, read, finish, aloud, aloud]],
      [leo, [aloud, read, read, finish, read]],
      [ava, [read, finish, read]],
    ],
  };
}

function planRace(
  timeline: Timeline,
  { mum, dad }: Household,
  { details, startsOnDay, lanes }: DemoRace,
): void {
  const competitionId = randomUUID();
  const participantIds = lanes.map(([child]) => child.id);
  timeline.at(timeline.onDay(startsOnDay, '08:00'), () =>
    dad.phone.post('/competitions', { ...details, id: competitionId, participantIds }),
  );

  for (const [lane, [child, deeds]] of lanes.entries()) {
    for (const [day, deed] of deeds.entries()) {
      const loggedAt = addTime(timeline.onDay(startsOnDay + day, '16:15'), lane * 50 * MINUTE);
      const { phone } = (lane + day) % 2 === 0 ? dad : mum;
      const entry = { id: randomUUID(), competitionId, memberId: child.id, activityId: deed.id };
      timeline.at(loggedAt, () => phone.post('/point-entries', entry));
    }
  }
}

export function planCompetitions(timeline: Timeline, household: Household): void {
  const races = [finishedRace(household), raceToTarget(household), raceToDate(timeline, household)];
  for (const race of races) planRace(timeline, household, race);
}

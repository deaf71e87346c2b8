import { randomUUID } from 'node:crypto';
import type { NewJob } from '@duckrow/domain/jobs/jobs';
import { weekdayOf } from '@duckrow/domain/time/dates';
import { addTime, HOUR, MINUTE } from '@duckrow/domain/time/instants';
import type { ChildName, Household } from '../household';
import { FISH_TANK, LAUNDRY } from '../pictures/housework';
import { BINS, CAR } from '../pictures/outdoors';
import { FIRST_WEEK, type Timeline } from '../timeline';
import { planTry, TIME_TO_REVIEW } from './tries';

interface DemoJob {
  details: Omit<NewJob, 'id' | 'childId'>;
  turns: [ChildName, ...ChildName[]];
  scene: string;
  /** The weeks in which it was not simply done on time. */
  oddWeeks: Record<number, 'late' | 'missed' | 'excused' | 'paused'>;
}

function listJobs(timeline: Timeline): DemoJob[] {
  // The bins are always due within a day, so that there is a job to try.
  const binDay = timeline.day(timeline.now < timeline.onDay(0, '17:00') ? 0 : 1);
  return [
    {
      details: {
        title: 'Put the bins out',
        icon: 'trash',
        doneMeans: 'Both bins at the gate, lids shut',
        weekday: weekdayOf(binDay),
        dueTime: '18:00',
        warnHours: 3,
      },
      turns: ['mia', 'leo'],
      scene: BINS,
      oddWeeks: { [-5]: 'missed', [-3]: 'paused' },
    },
    {
      details: { title: 'Clean the fish tank', icon: 'fish', weekday: 2, dueTime: '17:00', warnHours: 2 },
      turns: ['leo'],
      scene: FISH_TANK,
      oddWeeks: { [-1]: 'late' },
    },
    {
      details: { title: 'Sort the laundry', icon: 'shirt', weekday: 6, dueTime: '10:00', warnHours: 18 },
      turns: ['ava'],
      scene: LAUNDRY,
      oddWeeks: { [-2]: 'excused' },
    },
    {
      details: { title: 'Wash the car', icon: 'car', weekday: 6, dueTime: '15:00', warnHours: 5 },
      turns: ['mia'],
      scene: CAR,
      oddWeeks: { [-4]: 'late', [0]: 'paused' },
    },
  ];
}

function planJob(
  timeline: Timeline,
  household: Household,
  { details, turns, scene, oddWeeks }: DemoJob,
): void {
  const { mum, dad } = household;
  const id = randomUUID();
  const childIds = turns.map((name) => household[name].id);
  timeline.at(timeline.inWeek(FIRST_WEEK - 1, 7, '20:00'), () =>
    mum.phone.post('/jobs', { ...details, id, childIds, childId: childIds[0] }),
  );

  function planProof(week: number, child: ChildName, isLate: boolean): void {
    const dueAt = timeline.inWeek(week, details.weekday, details.dueTime);
    const sentAt = addTime(dueAt, isLate ? 2 * HOUR : -42 * MINUTE);
    if (addTime(sentAt, TIME_TO_REVIEW) > timeline.now) return;
    planTry(
      timeline,
      household[child],
      { kind: 'job', itemId: id, weekOf: timeline.dayInWeek(week, 1) },
      { sentAt, scene, review: { by: week % 2 === 0 ? mum : dad, action: 'approve' } },
    );
  }

  let turnsTaken = 0;
  for (let week = FIRST_WEEK; week <= 0; week += 1) {
    const outcome = oddWeeks[week] ?? 'onTime';
    const sundayBefore = timeline.inWeek(week - 1, 7, '21:00');
    if (outcome === 'paused') {
      const pausedUntil = timeline.dayInWeek(week + 1, details.weekday);
      timeline.at(sundayBefore, () => dad.phone.patch(`/jobs/${id}`, { pausedUntil }));
      continue;
    }
    if (outcome === 'excused') {
      const url = `/jobs/${id}/weeks/${timeline.dayInWeek(week, 1)}`;
      timeline.at(sundayBefore, () => mum.phone.patch(url, { excused: true }));
    } else if (outcome !== 'missed') {
      planProof(week, turns[turnsTaken % turns.length] ?? turns[0], outcome === 'late');
    }
    turnsTaken += 1;
  }
}

export function planJobs(timeline: Timeline, household: Household): void {
  for (const job of listJobs(timeline)) planJob(timeline, household, job);
}

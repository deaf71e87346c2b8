import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { WEEKDAYS } from '@duckrow/domain/time/dates';
import { SCHOOL_WEEKDAYS } from '@duckrow/domain/timetable';
import type { Household } from '../household';
import { FIRST_WEEK, type Timeline } from '../timeline';

// "Mia, time for your recorder practice!", spoken by the Flite synthesiser.
const VOICE_CLIP = path.join(__dirname, 'recorder-practice.m4a');

async function addReminders({ mum, mia, leo }: Household): Promise<void> {
  const audioPath = await mum.phone.upload(await readFile(VOICE_CLIP));
  const reminders = [
    { targetMemberId: mia.id, title: 'Recorder practice', time: '17:30', kind: 'voice', audioPath },
    {
      targetMemberId: mia.id,
      title: 'Take your bus pass',
      time: '07:50',
      weekdays: SCHOOL_WEEKDAYS,
      scope: 'term',
    },
    { targetMemberId: leo.id, title: 'Feed Biscuit', time: '18:15', scope: 'both' },
    {
      targetMemberId: leo.id,
      title: 'Write your holiday diary',
      time: '10:00',
      weekdays: [1, 3, 5],
      scope: 'holiday',
    },
    {
      targetMemberId: mum.id,
      title: 'Sign the reading diaries',
      time: '19:30',
      weekdays: [4, 7],
      scope: 'term',
    },
  ];
  for (const reminder of reminders) {
    await mum.phone.post('/reminders', {
      id: randomUUID(),
      kind: 'text',
      weekdays: WEEKDAYS,
      scope: 'always',
      ...reminder,
    });
  }
}

async function addCountdowns(timeline: Timeline, { dad }: Household): Promise<void> {
  const countdowns = [
    { title: 'Leo’s birthday', date: timeline.day(12), yearly: true },
    { title: 'Trip to the seaside', date: timeline.dayInWeek(4, 2), yearly: false },
    { title: 'Ava’s birthday', date: timeline.day(83), yearly: true },
  ];
  for (const countdown of countdowns) await dad.phone.post('/countdowns', { ...countdown, id: randomUUID() });
}

export function planRemindersAndCountdowns(timeline: Timeline, household: Household): void {
  const evening = timeline.inWeek(FIRST_WEEK, 2, '20:00');
  timeline.at(evening, () => addReminders(household));
  timeline.at(evening, () => addCountdowns(timeline, household));
}

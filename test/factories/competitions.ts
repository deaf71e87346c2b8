import { randomUUID } from 'node:crypto';
import { buildCompetition } from '@duckrow/domain/competitions/competitions';
import { buildPointEntry } from '@duckrow/domain/competitions/point-entries';
import { bodyOf, familyOfFour } from '../server/people';
import { TEST_START } from '../server/test-server';
import { addTask, approve, sendProof } from './tasks';

/** The end of the Sunday after the tests start. */
export const RACE_END = '2027-01-10T23:59:59.999Z';
export const MOST_POINTS = { mode: 'mostPoints', endsAt: RACE_END, target: null };

export function newActivity(name, points) {
  return { id: randomUUID(), name, points };
}

/** First to 50, unless `fields` say otherwise, with activities worth 10, 5 and 50. */
export function addCompetition(parent, participants, fields = {}) {
  return parent.post('/competitions', {
    id: randomUUID(),
    name: 'January race',
    mode: 'firstTo',
    target: 50,
    participantIds: participants.map((participant) => participant.id),
    activities: [
      newActivity('Tidy up', 10),
      newActivity('Read 20 minutes', 5),
      newActivity('Wash the car', 50),
    ],
    ...fields,
  });
}

/** What names the competition's activity that is worth these points, under a new entry id. */
export function pointsIn(competition, points = 10) {
  const activity = competition.activities.find((candidate) => candidate.points === points);
  return { id: randomUUID(), competitionId: competition.id, activityId: activity.id };
}

export function logPoints(parent, competition, scorer, points = 10, fields = {}) {
  return parent.post('/point-entries', { ...pointsIn(competition, points), memberId: scorer.id, ...fields });
}

export const withdraw = (parent, entry) => parent.post(`/point-entries/${entry.id}/withdraw`);
export const editCompetition = (parent, competition, edit) =>
  parent.patch(`/competitions/${competition.id}`, edit);
export const deleteCompetition = (parent, competition) => parent.delete(`/competitions/${competition.id}`);

export async function readCompetition(viewer, competition) {
  return (await viewer.list('/competitions')).find(({ id }) => id === competition.id);
}

export async function pointsOf(person) {
  return (await bodyOf(person.get('/me'))).member.points;
}

/** A family of four in which Mia races Leo. */
export async function siblingsInRace(fields = {}) {
  const family = await familyOfFour();
  const competition = await bodyOf(addCompetition(family.parent, [family.child, family.sibling], fields));
  return { ...family, competition };
}

/** The same race, after Mum has logged 10 points for Mia. */
export async function raceWithEntry(fields = {}) {
  const race = await siblingsInRace(fields);
  return { ...race, entry: await bodyOf(logPoints(race.parent, race.competition, race.child)) };
}

/** The same race, which Mia has won with one entry of 50 to Leo's 10. */
export async function wonRace() {
  const race = await siblingsInRace();
  await bodyOf(logPoints(race.parent, race.competition, race.sibling));
  return { ...race, entry: await bodyOf(logPoints(race.parent, race.competition, race.child, 50)) };
}

/** The same race, with a photo of Mia's in the approval queue. */
export async function raceWithWaitingPhoto(fields = {}) {
  const race = await siblingsInRace(fields);
  const task = await bodyOf(addTask(race.parent, race.child));
  return { ...race, task, submission: await bodyOf(sendProof(race.child, task)) };
}

/** The same race, after Mum has approved that photo with 10 points. */
export async function raceWithApprovedPhoto(fields = {}) {
  const race = await raceWithWaitingPhoto(fields);
  const points = pointsIn(race.competition);
  await bodyOf(approve(race.parent, race.submission, { points }));
  return { ...race, points };
}

const ORIGIN = { family: { id: 'parkers' }, member: { id: 'mum' }, now: TEST_START };

/** A first-to-50 between Mia, Leo and Ava, as a record with no server behind it. */
export function competitionRecord({ id = 'race', ...fields } = {}) {
  const input = {
    id,
    name: 'January race',
    mode: 'firstTo',
    target: 50,
    participantIds: ['mia', 'leo', 'ava'],
    activities: [
      { id: `${id}-tidy`, name: 'Tidy up', points: 10 },
      { id: `${id}-read`, name: 'Read 20 minutes', points: 5 },
    ],
  };
  return { ...buildCompetition(input, ORIGIN), ...fields };
}

/** Mia's 10 points for tidying up in that competition. */
export function entryRecord(fields = {}) {
  const input = { id: randomUUID(), competitionId: 'race', memberId: 'mia', activityId: 'race-tidy' };
  return { ...buildPointEntry(input, competitionRecord(), ORIGIN), ...fields };
}

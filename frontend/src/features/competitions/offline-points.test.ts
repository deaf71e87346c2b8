import {
  logPoints,
  pointsIn,
  raceWithEntry,
  readCompetition,
  withdraw,
} from '../../../../test/factories/competitions';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { findRecord } from '../../store/records';
import { countRefusedEntries, waitingPointsOf } from './entries';

/** Mia has 10 points, and Mum's phone has just lost its connection. */
async function offlineRace() {
  const race = await raceWithEntry();
  const phone = await phoneOf(race.parent);
  phone.network.isOffline = true;
  return {
    ...race,
    phone,
    async logForMia(points) {
      const entry = { ...pointsIn(race.competition, points), memberId: race.child.id };
      await phone.client.outbox.add('logPoints', entry);
      return entry;
    },
    shownForMia: () => ({
      total: phone.shown('competitions')[0].totals[race.child.id],
      waiting: waitingPointsOf(phone.state(), race.competition.id, race.child.id),
      points: findRecord(phone.state().records, 'members', race.child.id).points,
    }),
    async reconnect() {
      await phone.client.catchUp();
      phone.network.isOffline = false;
      await phone.client.catchUp();
    },
  };
}

test('points logged offline count at once, and are marked as waiting', async () => {
  const { logForMia, shownForMia } = await offlineRace();

  await logForMia(5);

  expect(shownForMia()).toEqual({ total: 15, waiting: 5, points: 15 });
});

test('points stop waiting when the connection returns', async () => {
  const { logForMia, shownForMia, reconnect } = await offlineRace();
  await logForMia(5);

  await reconnect();

  expect(shownForMia()).toEqual({ total: 15, waiting: 0, points: 15 });
});

test('waiting points crown nobody', async () => {
  const { phone, logForMia } = await offlineRace();

  await logForMia(50);

  expect(phone.shown('competitions')).toMatchObject([{ status: 'active', winnerIds: [] }]);
});

test('an entry whose answer was lost is shown once', async () => {
  const { phone, logForMia, shownForMia, reconnect } = await offlineRace();
  await logForMia(5);
  phone.network.loseNextAnswerTo('POST /point-entries');

  await reconnect();

  expect(shownForMia()).toMatchObject({ total: 15, points: 15 });
});

test('an entry that arrives after the finish is shown as not counted', async () => {
  const { phone, otherParent, sibling, competition, logForMia, shownForMia, reconnect } = await offlineRace();
  await logForMia(50);
  await logPoints(otherParent, competition, sibling, 50);

  await reconnect();

  expect(countRefusedEntries(phone.state(), competition.id)).toBe(1);
  expect(shownForMia()).toEqual({ total: 10, waiting: 0, points: 10 });
});

test('a withdrawal made offline takes the points away at once', async () => {
  const { phone, entry, shownForMia } = await offlineRace();

  await phone.client.outbox.add('withdrawPoints', { id: entry.id });

  expect(shownForMia()).toEqual({ total: 0, waiting: 0, points: 0 });
});

test('an entry logged and withdrawn offline leaves the total on the server as it was', async () => {
  const { phone, child, competition, logForMia, reconnect } = await offlineRace();
  const { id } = await logForMia(5);
  await phone.client.outbox.add('withdrawPoints', { id });

  await reconnect();

  expect(await readCompetition(child, competition)).toMatchObject({
    entryCount: 2,
    totals: { [child.id]: 10 },
  });
});

test('an entry that both parents withdraw loses its points once', async () => {
  const { phone, otherParent, entry, shownForMia, reconnect } = await offlineRace();
  await phone.client.outbox.add('withdrawPoints', { id: entry.id });
  await withdraw(otherParent, entry);
  phone.network.loseNextAnswerTo(`POST /point-entries/${entry.id}/withdraw`);

  await reconnect();

  expect(shownForMia()).toEqual({ total: 0, waiting: 0, points: 0 });
});

import { HOUR, WEEK } from '@duckrow/domain/time/instants';
import { addCompetition, logPoints, siblingsInRace, wonRace } from '../../../../test/factories/competitions';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, joinAsChild } from '../../../../test/server/people';
import { noteCelebrated, selectWinToCelebrate } from './celebrations';

async function winAnother({ parent, child, sibling }) {
  const competition = await bodyOf(addCompetition(parent, [child, sibling]));
  await bodyOf(logPoints(parent, competition, sibling, 50));
  return competition;
}

test('a member who did not take part celebrates a win too', async () => {
  const { otherParent, competition } = await wonRace();
  const phone = await phoneOf(otherParent);

  expect(selectWinToCelebrate(phone.state())).toBe(competition.id);
});

test('a win that was celebrated is not celebrated again after a restart', async () => {
  const { child, competition } = await wonRace();
  const phone = await phoneOf(child);

  await noteCelebrated(phone.client, competition.id);
  await phone.restart();

  expect(selectWinToCelebrate(phone.state())).toBeUndefined();
});

test('a new phone does not celebrate a win from a week ago', async () => {
  const { server, child } = await wonRace();
  await server.runFor(WEEK);
  const phone = await phoneOf(child);

  expect(selectWinToCelebrate(phone.state())).toBeUndefined();
});

test('a newcomer does not celebrate a win from before they joined', async () => {
  const { server, parent } = await wonRace();
  await server.runFor(HOUR);
  const phone = await phoneOf(await joinAsChild(parent, 'Ava'));

  expect(selectWinToCelebrate(phone.state())).toBeUndefined();
});

test('a finish without a winner is not celebrated', async () => {
  const { child, sibling } = await siblingsInRace();
  await bodyOf(sibling.delete('/me'));
  const phone = await phoneOf(child);

  expect(phone.shown('competitions')).toMatchObject([{ status: 'finished' }]);
  expect(selectWinToCelebrate(phone.state())).toBeUndefined();
});

test('of two wins, the earlier is celebrated first', async () => {
  const race = await wonRace();
  await race.server.runFor(HOUR);
  await winAnother(race);
  const phone = await phoneOf(race.child);

  expect(selectWinToCelebrate(phone.state())).toBe(race.competition.id);
});

test('the phone forgets celebrations that are too old to come again', async () => {
  const race = await wonRace();
  const phone = await phoneOf(race.child);
  await noteCelebrated(phone.client, race.competition.id);
  await race.server.runFor(WEEK);
  const later = await winAnother(race);
  await phone.client.catchUp();

  await noteCelebrated(phone.client, later.id);

  expect(phone.state().notes.celebratedCompetitionIds).toEqual([later.id]);
});

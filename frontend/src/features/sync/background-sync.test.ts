import { addJob, childWithJob } from '../../../../test/factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { makePhone, phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';
import { startServer } from '../../../../test/server/test-server';
import { syncInBackground } from './background-sync';

/** New services get a new client, which has only what the phone stored. */
async function phoneWithAppClosed(person) {
  const phone = await phoneOf(person);
  await phone.client.close();
  phone.services = { ...phone.services };
  return phone;
}

async function warnedWeeksOn(phone) {
  return (await phone.services.notifications.listScheduled()).map(({ link }) => link.weekOf);
}

test('a closed app schedules the warnings of a job that was set meanwhile', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await phoneWithAppClosed(child);
  await bodyOf(addJob(parent, child));

  await syncInBackground(phone.services);

  expect(await warnedWeeksOn(phone)).toEqual([THIS_WEEK, NEXT_WEEK]);
});

test('a closed app tops up its 14 days, even offline', async () => {
  const { server, child } = await childWithJob();
  const phone = await phoneWithAppClosed(child);
  phone.network.isOffline = true;
  server.jumpTo('2027-01-14T09:00Z');

  await syncInBackground(phone.services);

  expect(await warnedWeeksOn(phone)).toEqual([NEXT_WEEK, '2027-01-18']);
});

test('a phone that nobody is signed in on calls no server', async () => {
  const phone = makePhone(await startServer());

  await syncInBackground(phone.services);

  expect(phone.network.requests).toEqual([]);
});

import { join, newcomer, refusedWith } from '../../../../test/factories/accounts';
import { childWithJob } from '../../../../test/factories/jobs';
import { bodyOf, familyOfTwo, foundFamily, profile } from '../../../../test/server/people';

const createFamily = (person, fields = {}) =>
  person.post('/families', { name: 'The Parkers', timezone: 'Asia/Tokyo', ...profile('Mum'), ...fields });
const editFamily = (member, edit) => member.patch(`/families/${member.family.id}`, edit);

describe('creating a family', () => {
  test('its founder is a parent, and it takes their time zone', async () => {
    const { person } = await newcomer();

    expect(await bodyOf(createFamily(person))).toMatchObject({
      member: { role: 'parent', displayName: 'Mum' },
      family: { name: 'The Parkers', timezone: 'Asia/Tokyo' },
    });
  });

  test('an unknown time zone is refused by name', async () => {
    const { person } = await newcomer();

    const response = await createFamily(person, { timezone: 'Europe/Atlantis' });

    expect(response).toMatchObject(refusedWith(400, 'unknown-time-zone'));
  });
});

describe('one family an account', () => {
  test('an account without one is told to get one first', async () => {
    const { person } = await newcomer();

    expect(await person.get('/members')).toMatchObject(refusedWith(403, 'no-family'));
  });

  test('a member cannot create a second', async () => {
    const { child } = await familyOfTwo();

    expect(await createFamily(child)).toMatchObject(refusedWith(409, 'already-in-family'));
  });

  test('a member cannot join a second', async () => {
    const { server, child } = await familyOfTwo();
    const neighbour = await foundFamily(server);

    expect(await join(child, neighbour.family.inviteCode)).toMatchObject(
      refusedWith(409, 'already-in-family'),
    );
  });
});

describe('editing a family', () => {
  test('only the name and the zone can be written', async () => {
    const { parent } = await familyOfTwo();

    const edited = await bodyOf(editFamily(parent, { name: ' The Ducks ', inviteCode: 'AAAAAA' }));

    expect(edited).toEqual({ ...parent.family, name: 'The Ducks' });
  });

  test('the change reaches a child’s phone, without the invite code', async () => {
    const { parent, child } = await familyOfTwo();
    const { cursor } = await child.sync();

    await editFamily(parent, { name: 'The Ducks' });

    expect((await child.sync(cursor)).records.families).toMatchObject([
      { name: 'The Ducks', inviteCode: null },
    ]);
  });

  test('a new zone asks closed apps to reschedule', async () => {
    const { server, parent, child } = await familyOfTwo();

    await editFamily(parent, { timezone: 'America/New_York' });
    await server.runFor(0);

    expect(server.runtime.pushSender.sentTo(child.pushToken)).toMatchObject([{ alert: null }]);
  });

  test('a new zone keeps a job at its time of day', async () => {
    const { parent } = await childWithJob({ weekday: 6, dueTime: '18:00' });

    await editFamily(parent, { timezone: 'America/New_York' });

    expect(await parent.list('/job-weeks')).toMatchObject([{ dueAt: '2027-01-09T23:00:00.000Z' }]);
  });

  test('another family cannot be edited', async () => {
    const { server, parent } = await familyOfTwo();
    const neighbour = await foundFamily(server);

    const response = await neighbour.patch(`/families/${parent.family.id}`, { name: 'Ours now' });

    expect(response.status).toBe(403);
  });
});

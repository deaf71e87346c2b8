import { childrenSharingJob, childWithJob, excuse } from '../../../../test/factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { bodyOf } from '../../../../test/server/people';

describe('excusing a week', () => {
  test('a missed week can be excused afterwards, which leaves this one alone', async () => {
    const { server, parent, child, job } = await childWithJob();
    await server.runUntil('2027-01-12T09:00Z');

    await excuse(parent, job, THIS_WEEK);

    expect(await child.list('/job-weeks')).toMatchObject([{ excused: true }, { excused: false }]);
  });

  test('an excuse for next week survives the reset', async () => {
    const { server, parent, child, job } = await childWithJob();
    await excuse(parent, job, NEXT_WEEK);

    await server.runUntil('2027-01-12T09:00Z');

    expect(await child.list('/job-weeks')).toMatchObject([{ excused: false }, { excused: true }]);
  });

  test('an excuse can be taken back', async () => {
    const { parent, child, job } = await childWithJob();
    await bodyOf(excuse(parent, job));

    await excuse(parent, job, THIS_WEEK, false);

    expect(await child.list('/job-weeks')).toMatchObject([{ excused: false }]);
  });

  test('a child cannot excuse their own week', async () => {
    const { child, job } = await childWithJob();

    expect((await excuse(child, job)).status).toBe(403);
  });

  test.each([
    ['2027-01-18', 'no-such-week'],
    ['2027-01-05', 'not-a-monday'],
    ['soon', 'invalid'],
  ])('the week of %s is refused as %s', async (weekOf, code) => {
    const { parent, job } = await childWithJob();

    expect((await excuse(parent, job, weekOf)).body.error.code).toBe(code);
  });
});

describe('old weeks', () => {
  test('half a year on, only this week and the eight before it are listed', async () => {
    const { server, parent } = await childWithJob();

    server.jumpTo('2027-07-07T09:00Z');

    expect(await parent.list('/job-weeks')).toHaveLength(9);
  });

  test('an older one is read by its Monday', async () => {
    const { server, parent } = await childWithJob();

    server.jumpTo('2027-07-07T09:00Z');

    expect(await parent.list(`/job-weeks?weekOf=${NEXT_WEEK}`)).toMatchObject([{ weekOf: NEXT_WEEK }]);
  });

  test('asking by Monday does not show a sibling’s week', async () => {
    const { sibling } = await childrenSharingJob();

    expect(await sibling.list(`/job-weeks?weekOf=${THIS_WEEK}`)).toEqual([]);
  });
});

import { buildRota, listWeeks } from '@duckrow/domain/jobs/rota';
import {
  childrenSharingJob,
  childWithJob,
  editJob,
  moveFamily,
  sendJobProof,
  statusByWeek,
} from '../../../../test/factories/jobs';
import { at, LONDON, NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { approve } from '../../../../test/factories/tasks';
import { bodyOf, callerWith } from '../../../../test/server/people';
import { startServer } from '../../../../test/server/test-server';

describe('the Monday reset', () => {
  test.each([
    ['2027-01-11T04:59:59Z', THIS_WEEK, 'submitted'],
    ['2027-01-11T05:00:00Z', NEXT_WEEK, 'open'],
  ])('at %s a job in New York is in the week of %s and %s', async (now, weekOf, status) => {
    const { server, child, job } = await childWithJob({}, { timezone: 'America/New_York' });
    await sendJobProof(child, job);

    server.jumpTo(now);

    expect(await child.list('/jobs')).toMatchObject([{ weekOf, status }]);
  });

  test('the new week reaches the next child through the feed', async () => {
    const { server, sibling } = await childrenSharingJob();
    const { cursor } = await sibling.sync();

    await server.runUntil('2027-01-11T00:00Z');

    expect((await sibling.sync(cursor)).records.jobWeeks).toMatchObject([
      { weekOf: NEXT_WEEK, status: 'open' },
    ]);
  });

  test('a server that was down from Sunday to Tuesday and restarts twice opens exactly one week', async () => {
    const { server, parent, child, job } = await childWithJob();
    await approve(parent, await bodyOf(sendJobProof(child, job)));
    const restart = () => startServer({ db: server.runtime.db, now: '2027-01-12T09:00Z' });

    await (await restart()).runFor(0);
    const phone = callerWith(await restart(), child.token);

    expect(await statusByWeek(phone)).toEqual({ [THIS_WEEK]: 'approved', [NEXT_WEEK]: 'open' });
  });

  test('after weeks of downtime the server opens the very weeks that an offline phone worked out', async () => {
    const { server, parent, job } = await childrenSharingJob();
    await editJob(parent, job, { pausedUntil: '2027-01-25' });
    const { records } = await parent.sync();
    const onPhone = listWeeks(buildRota(records.jobs, records.jobWeeks, LONDON), THIS_WEEK, '2027-02-15');

    server.jumpTo('2027-02-16T09:00Z');

    expect(await parent.list('/job-weeks')).toEqual(onPhone);
  });
});

describe('due times', () => {
  test('Sundays at 18:00 in London follow the clock change, with a warning 24 elapsed hours before', async () => {
    const { server, child } = await childWithJob({ weekday: 7, warnHours: 24 }, { now: '2027-03-16T09:00Z' });

    await server.runUntil('2027-03-22T09:00Z');

    expect(await child.list('/job-weeks')).toMatchObject([
      { dueAt: at('2027-03-21T18:00Z') },
      { dueAt: at('2027-03-28T17:00Z'), warnAt: at('2027-03-27T17:00Z') },
    ]);
  });

  test('Sunday at 20:30 in New York is in the week that is ending, though it is Monday in UTC', async () => {
    const { child } = await childWithJob({ weekday: 7, dueTime: '20:30' }, { timezone: 'America/New_York' });

    expect(await child.list('/job-weeks')).toMatchObject([
      { weekOf: THIS_WEEK, dueAt: at('2027-01-11T01:30Z') },
    ]);
  });
});

describe('when the family changes its zone', () => {
  test('this week is due at the same time on the new clocks', async () => {
    const { parent } = await childWithJob();

    await moveFamily(parent, 'Asia/Tokyo');

    expect(await parent.list('/job-weeks')).toMatchObject([{ dueAt: at('2027-01-09T18:00+09:00') }]);
  });

  test('a week that has proof keeps its due time', async () => {
    const { parent, child, job } = await childWithJob();
    await sendJobProof(child, job);

    await moveFamily(parent, 'Asia/Tokyo');

    expect(await parent.list('/job-weeks')).toMatchObject([{ dueAt: at('2027-01-09T18:00Z') }]);
  });

  test('the new week opens at once where it is Monday already', async () => {
    const { server, parent } = await childWithJob();
    await server.runUntil('2027-01-10T20:00Z');

    await moveFamily(parent, 'Asia/Tokyo');

    expect(await statusByWeek(parent)).toEqual({ [THIS_WEEK]: 'open', [NEXT_WEEK]: 'open' });
  });

  test('a Monday that comes round again does not reset its week', async () => {
    const { server, parent, child, job } = await childWithJob();
    await server.runUntil('2027-01-11T01:00Z');
    await sendJobProof(child, job, { weekOf: NEXT_WEEK });

    await moveFamily(parent, 'America/New_York');
    await server.runUntil('2027-01-11T05:00Z');

    expect(await statusByWeek(parent)).toEqual({ [THIS_WEEK]: 'open', [NEXT_WEEK]: 'submitted' });
  });
});

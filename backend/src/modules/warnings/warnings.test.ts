import { HOUR } from '@duckrow/domain/time/instants';
import {
  addJob,
  childrenSharingJob,
  childWithJob,
  editJob,
  excuse,
  moveFamily,
  reportSchedule,
  sendJobProof,
} from '../../../../test/factories/jobs';
import { NEXT_WEEK, THIS_WEEK } from '../../../../test/factories/rotas';
import { bodyOf, familyOfTwo, joinAsChild } from '../../../../test/server/people';

const WARNING_TIME = '2027-01-09T15:00Z';

/** Of the pushes about a job, only a warning names a week. */
const warningsTo = async (child) => (await child.pushes()).filter((push) => push.link.weekOf);

describe('a warning that no phone has scheduled', () => {
  test('is pushed at its time, and opens that week of the job', async () => {
    const { server, child, job } = await childWithJob();
    await server.runUntil('2027-01-09T14:59Z');

    await server.runUntil(WARNING_TIME);

    expect(await warningsTo(child)).toMatchObject([
      {
        title: 'Put the bins out',
        body: 'Due Saturday 18:00. Take a photo when it’s done.',
        link: { kind: 'job', id: job.id, weekOf: THIS_WEEK },
      },
    ]);
  });

  test('is not pushed early', async () => {
    const { server, child } = await childWithJob();

    await server.runUntil('2027-01-09T14:59Z');

    expect(await warningsTo(child)).toEqual([]);
  });

  test('is pushed once, even if the job is renamed afterwards', async () => {
    const { server, parent, child, job } = await childWithJob();
    await server.runUntil(WARNING_TIME);

    await bodyOf(editJob(parent, job, { title: 'Recycling' }));
    await server.runFor(HOUR);

    expect(await warningsTo(child)).toHaveLength(1);
  });

  test('names the due time in the child’s language and the family’s zone', async () => {
    const { server, parent } = await familyOfTwo({ timezone: 'Europe/Paris' });
    const child = await joinAsChild(parent, 'Leo', { language: 'fr' });
    await addJob(parent, child);

    await server.runUntil(WARNING_TIME);

    expect(await warningsTo(child)).toMatchObject([{ body: expect.stringContaining('samedi 18:00') }]);
  });

  test('is pushed on Sunday for a job due on Monday', async () => {
    const { server, child } = await childWithJob({ weekday: 1, dueTime: '07:00', warnHours: 13 });
    await server.runFor(0);

    await server.runUntil('2027-01-10T18:00Z');

    expect(await warningsTo(child)).toMatchObject([{ link: { weekOf: NEXT_WEEK } }]);
  });

  test('does not go to the sibling whose turn is next', async () => {
    const { server, sibling } = await childrenSharingJob();

    await server.runUntil(WARNING_TIME);

    expect(await warningsTo(sibling)).toEqual([]);
  });

  test('goes to a sibling who is handed the week after its warning time', async () => {
    const { server, parent, sibling, job } = await childrenSharingJob();
    await server.runUntil('2027-01-09T16:00Z');

    await editJob(parent, job, { childId: sibling.id });
    await reportSchedule(sibling);

    expect(await warningsTo(sibling)).toHaveLength(1);
  });

  test.each([
    ['2027-01-09T17:55Z', 1],
    ['2027-01-10T09:00Z', 0],
  ])('after downtime until %s is pushed %i times', async (now, count) => {
    const { server, child } = await childWithJob();

    await server.runUntil(now);

    expect(await warningsTo(child)).toHaveLength(count);
  });

  test.each([
    ['proof', ({ child, job }) => sendJobProof(child, job)],
    ['an excuse', ({ parent, job }) => excuse(parent, job)],
    ['a pause', ({ parent, job }) => editJob(parent, job, { pausedUntil: NEXT_WEEK })],
  ])('is cancelled by %s, for that week only', async (_cause, cancel) => {
    const family = await childWithJob();
    await cancel(family);

    await family.server.runUntil(WARNING_TIME);
    await family.server.runUntil('2027-01-16T15:00Z');

    expect(await warningsTo(family.child)).toMatchObject([{ link: { weekOf: NEXT_WEEK } }]);
  });
});

describe('a schedule report', () => {
  test('spares the push, also in a week that opened after the phone went offline', async () => {
    const { server, child } = await childWithJob();
    await reportSchedule(child);

    await server.runUntil(WARNING_TIME);
    await server.runUntil('2027-01-16T15:00Z');

    expect(await warningsTo(child)).toEqual([]);
  });

  test.each([
    ['stops short of the warning', ({ child }) => reportSchedule(child, '2027-01-09T14:59:00Z')],
    ['comes from a parent’s phone', ({ parent }) => reportSchedule(parent)],
  ])('does not count if it %s', async (_fault, report) => {
    const family = await childWithJob();
    await report(family);

    await family.server.runUntil(WARNING_TIME);

    expect(await warningsTo(family.child)).toHaveLength(1);
  });

  test.each([
    ['an edit', ({ parent, job }) => editJob(parent, job, { warnHours: 4 })],
    ['a change of zone', ({ parent }) => moveFamily(parent, 'Europe/Paris')],
  ])('does not count if it came before %s', async (_change, change) => {
    const family = await childWithJob();
    await reportSchedule(family.child);
    await change(family);

    await family.server.runUntil(WARNING_TIME);

    expect(await warningsTo(family.child)).toHaveLength(1);
  });

  test('does not count if it came before an excuse was taken back', async () => {
    const { server, parent, child, job } = await childWithJob();
    await excuse(parent, job);
    await reportSchedule(child);
    await excuse(parent, job, THIS_WEEK, false);

    await server.runUntil(WARNING_TIME);

    expect(await warningsTo(child)).toHaveLength(1);
  });

  test('does not count if its cursor is from before a restore', async () => {
    const { server, child } = await childWithJob();
    await bodyOf(child.put('/schedule-report', { cursor: 'earlier.999.0', until: '2027-01-21T09:00:00Z' }));

    await server.runUntil(WARNING_TIME);

    expect(await warningsTo(child)).toHaveLength(1);
  });

  test('is refused without a cursor of the feed', async () => {
    const { child } = await familyOfTwo();

    const response = await child.put('/schedule-report', { cursor: 'soon', until: '2027-01-21T09:00:00Z' });

    expect(response.status).toBe(400);
  });
});

describe('a closed app is woken by a silent push', () => {
  async function silentPushesTo({ server, pushToken }) {
    await server.runFor(HOUR);
    return server.runtime.pushSender.sentTo(pushToken).filter((message) => !message.alert);
  }

  test('when a job is set', async () => {
    const { child } = await childWithJob();

    expect(await silentPushesTo(child)).toHaveLength(1);
  });

  test.each([
    ['edited', (parent, job) => editJob(parent, job, { weekday: 7 })],
    ['excused', (parent, job) => excuse(parent, job)],
    ['deleted', (parent, job) => parent.delete(`/jobs/${job.id}`)],
  ])('and again when it is %s', async (_change, change) => {
    const { parent, child, job } = await childWithJob();

    await change(parent, job);

    expect(await silentPushesTo(child)).toHaveLength(2);
  });
});

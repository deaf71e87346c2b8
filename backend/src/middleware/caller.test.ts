import { addTime, DAY, WEEK } from '@duckrow/domain/time/instants';
import { pino } from 'pino';
import { childWithJob, editJob, statusByWeek } from '../../../test/factories/jobs';

/** A family that comes back after a while, when a table can no longer be written. */
async function familyBackAfter(time, refusedWrite) {
  const family = await childWithJob({}, { logger: pino({ level: 'silent' }) });
  const { server } = family;
  const sqlite = server.runtime.db.$client;
  sqlite.function('runOutOfRoom', () => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });
  sqlite.exec(`CREATE TEMP TRIGGER fullDisk BEFORE ${refusedWrite} BEGIN SELECT runOutOfRoom(); END`);
  server.jumpTo(addTime(server.now(), time));
  return { ...family, makeRoom: () => sqlite.exec('DROP TRIGGER fullDisk') };
}

describe('on a full disk', () => {
  test('a read works when the use of its session cannot be noted', async () => {
    const { child } = await familyBackAfter(2 * DAY, 'UPDATE ON sessions');

    expect(await child.list('/jobs')).toHaveLength(1);
  });

  test('a read shows what is stored when the new week cannot be opened', async () => {
    const { child, job } = await familyBackAfter(WEEK, 'INSERT ON jobWeeks');

    expect(await statusByWeek(child)).toEqual({ [job.weekOf]: 'open' });
  });

  test('a write is refused when the new week cannot be opened', async () => {
    const { parent, job } = await familyBackAfter(WEEK, 'INSERT ON jobWeeks');

    expect((await editJob(parent, job, { title: 'Recycling' })).status).toBe(507);
  });

  test('the new week opens once there is room', async () => {
    const { child, makeRoom } = await familyBackAfter(WEEK, 'INSERT ON jobWeeks');
    await child.sync();

    makeRoom();

    expect(await child.list('/job-weeks')).toHaveLength(2);
  });
});

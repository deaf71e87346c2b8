import { labelOfWeek } from '@duckrow/domain/jobs/progress';
import { COLLECTION_NAMES } from '@duckrow/domain/records';
import { instantAt } from '@duckrow/domain/time/zones';
import { bodyOf, callerWith } from '../../test/server/people';
import { startServer } from '../../test/server/test-server';
import { seedDemoFamily } from './seed';

async function recordsSeededAt(now, zone) {
  const server = await startServer({ now });
  const { mum } = await seedDemoFamily(server, zone);
  const { token } = await bodyOf(callerWith(server).post('/auth/login', mum));
  return (await callerWith(server, token).sync()).records;
}

function storyOf(records, now, zone) {
  const races = records.competitions.map(({ mode, status }) => `${mode} ${status}`);
  return {
    emptyCollections: COLLECTION_NAMES.filter((name) => !records[name]?.length),
    photosWaiting: records.submissions.filter(({ status }) => status === 'pending').length,
    photosRepeated: records.submissions.filter(({ repeatsPhoto }) => repeatsPhoto).length,
    photosFromTheFuture: records.submissions.filter((each) => (each.reviewedAt ?? each.receivedAt) > now)
      .length,
    races: races.sort(),
    weekLabels: records.jobWeeks.map((week) => labelOfWeek(week, now, zone)),
  };
}

test.each([
  ['a Monday at midnight', '2027-01-04', '00:00', 'Europe/London'],
  ['a Tuesday as a job falls due', '2027-06-15', '16:45', 'America/Los_Angeles'],
  ['a Wednesday morning', '2027-09-01', '07:30', 'Asia/Kolkata'],
  ['a Thursday at noon', '2028-02-17', '12:00', 'UTC'],
  ['a Friday evening', '2027-12-31', '18:10', 'Pacific/Auckland'],
  ['a Saturday after a clock change', '2027-11-13', '09:30', 'America/New_York'],
  ['a Sunday’s last minute', '2027-03-28', '23:59', 'Europe/Berlin'],
])('the demo family tells its whole story on %s', async (_when, date, time, zone) => {
  const now = instantAt(date, time, zone);

  const records = await recordsSeededAt(now, zone);

  expect(storyOf(records, now, zone)).toEqual({
    emptyCollections: [],
    photosWaiting: 3,
    photosRepeated: 0,
    photosFromTheFuture: 0,
    races: ['firstTo active', 'firstTo finished', 'mostPoints active'],
    weekLabels: expect.arrayContaining(['approved', 'approvedLate', 'missed', 'excused', 'paused']),
  });
});

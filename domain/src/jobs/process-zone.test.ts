import { execFileSync } from 'node:child_process';

function runIn(TZ) {
  const script = require.resolve('../../../test/print-job-weeks');
  const options = { env: { ...process.env, TZ }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', script], options));
}

let inUtc;

beforeAll(() => {
  inUtc = runIn('UTC');
});

// The two ends of the date line, a zone that skips midnight, and one whose clocks change by half an hour.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Australia/Lord_Howe'])(
  'weeks, turns and warnings are the same in a process that runs in %s',
  (processZone) => {
    expect(runIn(processZone)).toEqual({ processZone, weeks: inUtc.weeks });
  },
);

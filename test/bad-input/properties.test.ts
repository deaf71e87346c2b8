import { WEEK } from '@duckrow/domain/time/instants';
import fc from 'fast-check';
import { pino } from 'pino';
import { prepareNeighbourhood } from '../access/neighbourhood';
import { openRequest, ROUTES, send, validRequest } from '../access/routes';
import { applyChanges, oddChangesTo } from './odd-values';

// BAD_INPUT_RUNS=2000 looks further.
const SETTINGS = { seed: 20270107, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 60), endOnFailure: true };

const UNTHROTTLED = {
  SIGN_UPS_PER_HOUR: '100000',
  WRONG_PASSWORDS_PER_HOUR: '100000',
  WRONG_CODES_PER_HOUR: '100000',
};

const MALFORMED_BODIES = [
  ...[
    '',
    'null',
    '7',
    '"text"',
    '[]',
    '{}',
    '{"id":',
    '{"__proto__":{"id":1}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ].map((text) => ['application/json', text]),
  ['application/json; charset=klingon', '{}'],
  ['text/plain', 'hello'],
  ['application/x-www-form-urlencoded', 'id=1'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf',
  ],
];

const MALFORMED_IDS = ['%', '%E0%A4%A', '%00', '..%2F..%2Fx'];

const openNeighbourhood = prepareNeighbourhood();
const routesWith = (...parts) =>
  Object.keys(ROUTES).filter((route) => parts.some((part) => ROUTES[route][part]));

/** The route's rightful caller, on a server whose logged errors are collected. */
async function rightfulCallerOf(route) {
  const errors = [];
  const logger = pino({ level: 'error' }, { write: (line) => errors.push(JSON.parse(line).err.stack) });
  const { server, home, nextDoor, callers } = await openNeighbourhood({ logger, environment: UNTHROTTLED });
  const caller = callers[ROUTES[route].allowed[0]];
  const ids = [...Object.values(home), nextDoor.child, nextDoor.task].flatMap((record) => record.id ?? []);
  return { server, callers, caller, errors, ids, makeValid: () => validRequest(route, home, caller) };
}

test.each(routesWith('id', 'query', 'body'))('no odd value makes %s fail, then or later', async (route) => {
  const { server, callers, caller, errors, ids, makeValid } = await rightfulCallerOf(route);

  await fc.assert(
    fc.asyncProperty(oddChangesTo(makeValid(), ids), async (changes) => {
      const { serverError } = await send(route, caller, applyChanges(makeValid(), changes));
      expect({ serverError, errors }).toEqual({ serverError: false, errors: [] });
    }),
    SETTINGS,
  );

  // What was accepted must not trip up the scheduled work or the feed.
  await server.runFor(2 * WEEK);
  await callers.parent.sync();
  expect(errors).toEqual([]);
});

test.each(routesWith('body', 'isUpload'))('no malformed body makes %s fail', async (route) => {
  const { caller, errors, makeValid } = await rightfulCallerOf(route);

  for (const [type, text] of MALFORMED_BODIES) {
    const { serverError } = await openRequest(route, caller, makeValid()).type(type).send(text);
    expect({ serverError, errors }).toEqual({ serverError: false, errors: [] });
  }
});

test.each(routesWith('id'))('%s refuses a malformed id', async (route) => {
  const { caller, makeValid } = await rightfulCallerOf(route);

  for (const id of MALFORMED_IDS) {
    const valid = makeValid();
    const { status } = await send(route, caller, { ...valid, params: { ...valid.params, id } });
    expect([400, 404]).toContain(status);
  }
});

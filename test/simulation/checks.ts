import { attachmentOf, kindOf } from '../../frontend/src/features/outbox/queued-write';
import { findRecord } from '../../frontend/src/store/records';
import { callerWith } from '../server/people';
import { markOf } from './ledger';
import { findForbidden } from './privacy';

const MADE_BY_PHONES = [
  'tasks',
  'jobs',
  'submissions',
  'competitions',
  'pointEntries',
  'books',
  'achievements',
];

// What two phones can bring about by acting on stale screens.
const FAIR_REASONS = ['task-limit', 'not-found', 'proof-not-wanted', 'competition-finished'];

const byId = (records, valueOf = (record) => record) =>
  Object.fromEntries(records.map((record) => [record.id, valueOf(record)]));

function expectNone(problem, found) {
  if (found.length > 0) expect({ [problem]: found }).toEqual({ [problem]: [] });
}

const describeWrite = ({ name, input }) => ({ name, input });

/** Holds at every moment: a saved write has reached the server or is on the phone, and its record stays on screen. */
export function checkPromise({ ledger }, phone) {
  const { outbox, strandedWrites, records, session, cursor } = phone.state();
  if (!phone.me() || !cursor) return;
  const saved = ledger.writes.filter(
    (write) =>
      write.phone === phone && write.outcome === 'saved' && !phone.askedToDelete.includes(write.input.id),
  );
  const kept = [...outbox, ...strandedWrites].map(({ input }) => markOf(input));
  // Points for a competition that has finished meanwhile are as good as refused.
  const isTooLate = ({ competitionId }) => findRecord(records, 'competitions', competitionId)?.finishedAt;
  const refusedIds = outbox
    .filter(({ reason, input }) => reason || isTooLate(input))
    .map(({ input }) => input.id);

  const isLost = ({ input }) => !ledger.timesApplied.has(markOf(input)) && !kept.includes(markOf(input));
  const isOffScreen = ({ name, input, memberId }) =>
    memberId === session.memberId &&
    kindOf({ name }).creates &&
    !findRecord(records, kindOf({ name }).creates, input.id) &&
    !ledger.isDeleted(input) &&
    !refusedIds.includes(input.id);

  expectNone('lost', saved.filter(isLost).map(describeWrite));
  expectNone('gone from the screen', saved.filter(isOffScreen).map(describeWrite));
}

/** Holds at every moment, in memory and on disk. */
export function checkPrivacy(phone) {
  const me = phone.me();
  if (me?.role !== 'child') return;
  const othersWrites = phone.state().outbox.filter((write) => write.memberId !== me.id);
  expectNone('queued by someone else', othersWrites);

  const shards = [...phone.disk.storage.rows]
    .filter(([key]) => key.includes('/cache/'))
    .map(([, text]) => JSON.parse(text))
    .map(({ name, records }) => [name, records]);
  expectNone(
    'not for this child',
    findForbidden(me.id, [...Object.entries(phone.state().records), ...shards]),
  );
}

export async function checkServer({ server, ledger, family }) {
  const { records } = await callerWith(server, family.parents[0].token).sync();
  const made = MADE_BY_PHONES.flatMap((name) => records[name]).filter(({ kind }) => kind !== 'achievement');
  const stored = byId(made);

  const doubled = [...ledger.timesApplied].filter(([, times]) => times > 1);
  const unwanted = ledger.writes.filter(
    ({ outcome, input }) => outcome === 'failed' && ledger.timesApplied.has(markOf(input)),
  );
  const misattributed = ledger.writes.filter(
    ({ input, memberId }) =>
      memberId !== (stored[input.id]?.sentBy ?? stored[input.id]?.createdBy ?? memberId),
  );
  const files = server.storedFiles();
  const photoPaths = made.flatMap((record) => record.photoPath ?? record.coverPath ?? []);

  expectNone('applied twice', doubled);
  expectNone('sent though the app said that saving failed', unwanted.map(describeWrite));
  expectNone('sent as someone else', misattributed.map(describeWrite));
  expectNone(
    'back after deletion',
    ledger.shownAsDeleted.flatMap((id) => stored[id] ?? []),
  );
  expectNone(
    'photo missing',
    photoPaths.filter((path) => !files.includes(path)),
  );

  const titleOf = (record) => record.title ?? null;
  expect(byId(made, titleOf)).toEqual(byId(ledger.standingRecords(), titleOf));

  for (const member of records.members) {
    const entries = records.pointEntries.filter(
      (entry) => entry.memberId === member.id && !entry.withdrawnAt,
    );
    expect(member.points).toBe(entries.reduce((sum, entry) => sum + entry.points, 0));
  }
}

export async function checkAgreement({ server }, phone) {
  const { session, outbox } = phone.state();
  const { records } = await callerWith(server, session.token).sync();

  expectNone(
    'still in the outbox without a reason',
    outbox.filter((write) => !write.reason),
  );
  expectNone(
    'refused for a fault of the app',
    outbox.filter(({ reason }) => !FAIR_REASONS.includes(reason)),
  );
  for (const [name, list] of Object.entries(records)) expect(byId(phone.shown(name))).toEqual(byId(list));
}

export function checkFiles(phone) {
  const { outbox, strandedWrites } = phone.state();
  const needed = [...outbox, ...strandedWrites].flatMap((write) => attachmentOf(write)?.fileName ?? []);
  expect([...phone.disk.files.kept.keys()].sort()).toEqual(needed.sort());
}

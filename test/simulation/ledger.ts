import { EventEmitter, once } from 'node:events';

/** What tells one write from every other: the new title of an edit, or else the id of the record made. */
export const markOf = (input) => input.changes?.title ?? input.id;

/** What people asked for, and what the server said that it did. It is kept apart from the app and the server. */
export function createLedger() {
  const events = new EventEmitter().setMaxListeners(0);
  const made = new Map();

  function noteApplied(mark) {
    ledger.timesApplied.set(mark, (ledger.timesApplied.get(mark) ?? 0) + 1);
  }

  function noteMade({ id, title, itemId, competitionId }) {
    noteApplied(id);
    made.set(id, { id, title, itemId, competitionId });
  }

  function noteChange({ method, url, data }, answer) {
    const [, , id, step] = url.split('/');
    const body = JSON.parse(data ?? '{}');
    if (method === 'delete') ledger.deletedIds.add(id);
    if (answer.status === 201) noteMade(body);
    if (method === 'patch' && answer.status === 200) {
      noteApplied(body.title);
      made.get(id).title = body.title;
    }
    if (step === 'approve' && body.points && !JSON.parse(answer.data).pointsRefusal) noteMade(body.points);
  }

  const ledger = {
    /** Each has a `phone`, `memberId`, `name`, `input` and `outcome`: `unknown`, `saved`, `failed` or `given-up`. */
    writes: [],
    timesApplied: new Map(),
    deletedIds: new Set(),
    changeCount: 0,
    /** The records that the app reported as deleted. */
    shownAsDeleted: [],

    isDeleted: ({ id, itemId, competitionId }) =>
      [id, itemId, competitionId].some((named) => ledger.deletedIds.has(named)),
    standingRecords: () => [...made.values()].filter((record) => !ledger.isDeleted(record)),
    nextChange: () => once(events, 'change'),

    noteAnswer(request, answer) {
      const changesRecords = request.method !== 'get' && !/^\/(media|auth|schedule-report)/.test(request.url);
      if (!changesRecords || answer.status >= 300) return;
      noteChange(request, answer);
      ledger.changeCount += 1;
      events.emit('change');
    },

    /** The user has agreed to do without these queued writes. */
    giveUp(queuedWrites) {
      const marks = queuedWrites.map(({ input }) => markOf(input));
      for (const write of ledger.writes) if (marks.includes(markOf(write.input))) write.outcome = 'given-up';
    },
  };
  return ledger;
}

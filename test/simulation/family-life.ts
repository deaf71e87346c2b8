import { weeksOpenForProof } from '@duckrow/domain/jobs/progress';
import { buildRota } from '@duckrow/domain/jobs/rota';
import { wantsProof } from '@duckrow/domain/submissions';
import { deleteRecord } from '../../frontend/src/features/delete-record';
import { keepForUpload } from '../../frontend/src/features/media/keep';
import { BINS } from '../factories/rotas';

/** What the member can do with what their phone shows, as `[weight, act]` pairs. */
export function thingsToDo({ dice, ledger, server, family }, phone) {
  const { client } = phone;
  const me = phone.me();
  const id = dice.newId();
  const title = `Title ${id}`;

  const mine = (collection) => phone.shown(collection).filter((record) => record.childId === me.id);
  const withStatus = (collection, status) => phone.shown(collection).filter((item) => item.status === status);
  const withOneOf = (items, weight, act) => [items.length > 0 ? weight : 0, () => act(dice.pick(items))];

  async function save(name, input) {
    const write = { phone, memberId: me.id, name, input, outcome: 'unknown' };
    ledger.writes.push(write);
    try {
      await client.outbox.add(name, input);
      write.outcome = 'saved';
    } catch (error) {
      write.outcome = 'failed';
      throw error;
    }
  }

  function takePhoto() {
    phone.disk.files.temporary.set(id, family.photo);
    return keepForUpload(client.services, id, 'jpg');
  }

  async function sendProof(subject) {
    const photoPath = await takePhoto();
    await save('sendProof', { id, childId: me.id, takenAt: server.now(), photoPath, ...subject });
  }

  async function remove(collection, record) {
    phone.askedToDelete.push(record.id);
    await deleteRecord(client, `/${collection}`, record.id);
    ledger.shownAsDeleted.push(record.id);
  }

  function discard(write) {
    ledger.giveUp([write]);
    return client.outbox.remove([write]);
  }

  const rename = (name) => (record) => save(name, { id: record.id, changes: { title } });
  const pointsIn = (race) => race && { id, competitionId: race.id, activityId: race.activities[0].id };
  const review = (submission, step, data) =>
    client.writeNow({ method: 'POST', url: `/submissions/${submission.id}/${step}`, data });

  function asParent() {
    const childIds = family.children.map((child) => child.id);
    const childId = dice.pick(childIds);
    const races = withStatus('competitions', 'active');
    const waiting = withStatus('submissions', 'pending');
    const decided = phone.shown('submissions').filter((submission) => submission.reviewedAt);
    const activities = [{ id: dice.newId(), name: 'Tidy up', points: 10 }];
    const race = { id, name: title, mode: 'firstTo', target: 30, participantIds: childIds, activities };
    return [
      [6, () => save('createTask', { id, childId, title, reward: 'Ice cream' })],
      [
        3,
        () => save('createJob', { ...BINS, id, childId, title, childIds: dice.pick([[childId], childIds]) }),
      ],
      [races.length > 0 ? 0 : 4, () => save('createCompetition', race)],
      withOneOf(races, 5, (chosen) => save('logPoints', { ...pointsIn(chosen), memberId: childId })),
      withOneOf(phone.shown('tasks'), 4, rename('editTask')),
      withOneOf(phone.shown('jobs'), 1, rename('editJob')),
      withOneOf(waiting, 10, (sent) =>
        review(sent, 'approve', { comment: title, points: pointsIn(races[0]) }),
      ),
      withOneOf(waiting, 5, (sent) => review(sent, 'decline', { comment: title })),
      withOneOf(decided, 2, (sent) => review(sent, 'undo')),
      ...['tasks', 'jobs', 'competitions'].map((collection) =>
        withOneOf(phone.shown(collection), 1, (record) => remove(collection, record)),
      ),
    ];
  }

  function asChild() {
    const openTasks = mine('tasks').filter((task) => wantsProof(task.status));
    const rota = buildRota(phone.shown('jobs'), phone.shown('jobWeeks'), family.timezone, me);
    const openWeeks = weeksOpenForProof(rota, server.now());
    const record = { id, childId: me.id, title };
    return [
      withOneOf(openTasks, 12, (task) => sendProof({ kind: 'task', itemId: task.id })),
      withOneOf(openWeeks, 12, ({ jobId, weekOf }) => sendProof({ kind: 'job', itemId: jobId, weekOf })),
      [
        1,
        async () => save('createBook', { ...record, finishedOn: '2027-01-06', coverPath: await takePhoto() }),
      ],
      [1, async () => save('createAchievement', { ...record, photoPath: await takePhoto() })],
      withOneOf(mine('books'), 1, async (book) =>
        save('editBook', { id: book.id, changes: { title, coverPath: await takePhoto() } }),
      ),
      withOneOf(mine('achievements'), 1, rename('editAchievement')),
      ...['books', 'achievements'].map((collection) =>
        withOneOf(mine(collection), 1, (own) => remove(collection, own)),
      ),
    ];
  }

  const refused = phone.state().outbox.filter((write) => write.state === 'refused');
  return [
    ...(me.role === 'parent' ? asParent() : asChild()),
    withOneOf(refused, 3, (write) => client.outbox.retry(write)),
    withOneOf(refused, 3, discard),
  ];
}

import { randomUUID } from 'node:crypto';
import { newActivity } from '../factories/competitions';

/** Queues a create and an edit of each kind of record on a parent's phone, for a new child without an e-mail. */
export async function queueEveryWrite(phone, { parent, child }) {
  const { outbox } = phone.client;

  async function create(name, fields) {
    const id = randomUUID();
    await outbox.add(name, { id, ...fields });
    return id;
  }

  async function createAndEdit(kind, fields, changes) {
    const id = await create(`create${kind}`, fields);
    await outbox.add(`edit${kind}`, { id, changes });
    return id;
  }

  const childId = await create('createChild', { displayName: 'Noor', avatarColor: '#6FCBC4' });
  await outbox.add('editMember', { id: childId, changes: { displayName: 'نور' } });
  await outbox.add('editFamily', { id: parent.family.id, changes: { name: 'The Parkers 🦆' } });

  const titled = { childId, title: 'Queued' };
  const renamed = { title: 'Queued and edited' };
  const itemId = await createAndEdit('Task', { ...titled, reward: 'A comic' }, renamed);
  await create('sendProof', {
    kind: 'task',
    itemId,
    childId,
    photoPath: await phone.takePhoto(),
    takenAt: parent.server.now(),
  });

  const jobId = await createAndEdit(
    'Job',
    { ...titled, weekday: 7, dueTime: '18:00', warnHours: 2 },
    renamed,
  );
  await outbox.add('excuseJobWeek', {
    id: `${jobId}:2027-01-04`,
    jobId,
    weekOf: '2027-01-04',
    excused: true,
  });

  const activity = newActivity('Tidy up', 10);
  const race = {
    name: 'Queued',
    mode: 'firstTo',
    target: 50,
    participantIds: [childId, child.id],
    activities: [activity],
  };
  const competitionId = await createAndEdit('Competition', race, { name: renamed.title });
  const entryId = await create('logPoints', { competitionId, memberId: childId, activityId: activity.id });
  await outbox.add('withdrawPoints', { id: entryId });

  await createAndEdit(
    'Book',
    { ...titled, coverPath: await phone.takePhoto(), finishedOn: '2027-01-06' },
    renamed,
  );
  await createAndEdit('Achievement', { ...titled, photoPath: await phone.takePhoto() }, renamed);
  await createAndEdit(
    'Deadline',
    { ...titled, type: 'test', subject: 'Maths', dueAt: '2027-02-01T09:00:00.000Z', offsetsMin: [60] },
    renamed,
  );
  await createAndEdit(
    'Reminder',
    { targetMemberId: childId, title: 'Queued', kind: 'text', time: '08:00', weekdays: [1], scope: 'term' },
    renamed,
  );
  await createAndEdit('TimetableDay', { childId, weekday: 2, items: ['PE kit'] }, { remindAt: '07:30' });
  await createAndEdit(
    'Period',
    { kind: 'holiday', start: '2027-02-15', end: '2027-02-19' },
    { end: '2027-02-21' },
  );
  await createAndEdit('Countdown', { title: 'Queued', date: '2027-06-01', yearly: true }, renamed);
}

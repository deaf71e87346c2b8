import { randomUUID } from 'node:crypto';
import { MINUTE } from '@duckrow/domain/time/instants';
import { bodyOf, familyOfTwo } from '../server/people';
import { makeClip } from '../server/photos';

export function addPeriod(parent, fields = {}) {
  return parent.post('/term-periods', {
    id: randomUUID(),
    kind: 'term',
    start: '2027-03-01',
    end: '2027-03-20',
    ...fields,
  });
}

export function addReminder(parent, target, fields = {}) {
  return parent.post('/reminders', {
    id: randomUUID(),
    targetMemberId: target.id,
    title: 'Practise piano',
    kind: 'text',
    time: '17:00',
    weekdays: [1],
    scope: 'always',
    ...fields,
  });
}

export function addTimetableDay(parent, child, fields = {}) {
  return parent.post('/timetable-days', {
    id: randomUUID(),
    childId: child.id,
    weekday: 1,
    items: ['PE kit'],
    ...fields,
  });
}

export function addDeadline(creator, child, fields = {}) {
  return creator.post('/deadlines', {
    id: randomUUID(),
    childId: child.id,
    type: 'test',
    subject: 'Maths',
    title: 'Fractions',
    dueAt: '2027-01-11T09:00:00.000Z',
    offsetsMin: [1440],
    ...fields,
  });
}

export function addCountdown(parent, fields = {}) {
  return parent.post('/countdowns', {
    id: randomUUID(),
    title: 'Mia’s birthday',
    date: '2018-05-04',
    yearly: true,
    ...fields,
  });
}

export async function uploadClip(person) {
  return (await bodyOf(person.upload(makeClip()))).path;
}

export async function childWithVoiceReminder(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  const voice = { kind: 'voice', audioPath: await uploadClip(family.parent) };
  return { ...family, reminder: await bodyOf(addReminder(family.parent, family.child, voice)) };
}

/** The names of those whose phones get a silent push from a request. */
export async function wokenBy(request, people) {
  const { server } = people[0];
  const { pushDispatcher, pushSender } = server.runtime;

  // A phone gets one silent push a minute, so those from the set-up must be out of the way.
  await server.runFor(5 * MINUTE);
  await pushDispatcher.sendDue();
  const sentBefore = pushSender.sent.length;

  await bodyOf(request);
  await pushDispatcher.sendDue();

  const silent = pushSender.sent.slice(sentBefore).filter((message) => !message.alert);
  return people
    .filter((person) => silent.some((message) => message.address.token === person.pushToken))
    .map((person) => person.member.displayName);
}

import { randomUUID } from 'node:crypto';
import { signIn } from '../../frontend/src/features/session/enter';
import { phoneOf } from '../phone/fake-phone';
import { familyOfTwo, PASSWORD } from '../server/people';

async function queue(phone, name, input) {
  await phone.client.outbox.add(name, input);
  return input;
}

export const queueTask = (phone, child, fields = {}) =>
  queue(phone, 'createTask', {
    id: randomUUID(),
    childId: child.id,
    title: 'Feed the cat',
    reward: 'A comic',
    ...fields,
  });

export const queueTaskEdit = (phone, task, changes) => queue(phone, 'editTask', { id: task.id, changes });

export async function queueProof(phone, task) {
  return queue(phone, 'sendProof', {
    id: randomUUID(),
    kind: 'task',
    itemId: task.id,
    childId: task.childId,
    photoPath: await phone.takePhoto(),
    takenAt: phone.services.clock.now(),
  });
}

export async function queueBook(phone, child) {
  return queue(phone, 'createBook', {
    id: randomUUID(),
    childId: child.id,
    title: 'Matilda',
    coverPath: await phone.takePhoto(),
    finishedOn: '2027-01-06',
  });
}

export const signInAs = (phone, person) => signIn(phone.client, { email: person.email, password: PASSWORD });

export function reconnect(phone) {
  phone.network.isOffline = false;
  return phone.client.catchUp();
}

export const timesSent = (phone, request) => phone.network.requests.filter((sent) => sent === request).length;

export async function parentsPhone(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, phone: await phoneOf(family.parent) };
}

export async function childsPhone(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, phone: await phoneOf(family.child) };
}

/** The same set-up, with the phone in airplane mode. */
export async function offline(setUp) {
  const made = await setUp;
  made.phone.network.isOffline = true;
  return made;
}

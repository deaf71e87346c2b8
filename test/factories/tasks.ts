import { randomUUID } from 'node:crypto';
import { bodyOf, familyOfTwo } from '../server/people';

export function addTask(parent, child, fields = {}) {
  return parent.post('/tasks', {
    id: randomUUID(),
    childId: child.id,
    title: 'Tidy your room',
    reward: 'Ice cream',
    ...fields,
  });
}

export async function addTasks(parent, child, count) {
  const tasks = [];
  for (let number = 1; number <= count; number += 1) {
    tasks.push(await bodyOf(addTask(parent, child, { title: `Task ${number}` })));
  }
  return tasks;
}

/** Uploads a new photo and sends it as proof of a task, or of what `fields` name. */
export async function sendProof(sender, item, fields = {}) {
  const photoPath = 'photoPath' in fields ? fields.photoPath : await sender.uploadPhoto();
  return sender.post('/submissions', {
    id: randomUUID(),
    kind: 'task',
    itemId: item.id,
    takenAt: sender.server.now(),
    ...fields,
    photoPath,
  });
}

export const approve = (parent, submission, review = {}) =>
  parent.post(`/submissions/${submission.id}/approve`, review);
export const decline = (parent, submission, review = {}) =>
  parent.post(`/submissions/${submission.id}/decline`, review);
export const undo = (parent, submission) => parent.post(`/submissions/${submission.id}/undo`);

export async function submitAndApprove(parent, child, task) {
  return bodyOf(approve(parent, await bodyOf(sendProof(child, task))));
}

export async function childWithTask(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, task: await bodyOf(addTask(family.parent, family.child)) };
}

export async function childWithWaitingPhoto(makeFamily = familyOfTwo) {
  const family = await childWithTask(makeFamily);
  return { ...family, submission: await bodyOf(sendProof(family.child, family.task)) };
}

export async function childWithSixTasks(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, tasks: await addTasks(family.parent, family.child, 6) };
}

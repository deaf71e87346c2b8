import { randomUUID } from 'node:crypto';
import { bodyOf, familyOfFour } from '../server/people';
import { addChild, parentCodeFrom, signInCodeFor } from './accounts';
import { addCompetition, logPoints } from './competitions';
import { addJob, reportSchedule, sendJobProof } from './jobs';
import { addCountdown, addDeadline, addPeriod, addReminder, addTimetableDay, uploadClip } from './planner';
import { addAchievement, addBook, waitingSubmissions } from './records';
import { addTask, approve, decline, sendProof } from './tasks';

/** Stands in every text that is the child's, and in the other parent's name, so that a search finds them. */
export const CHILDS_WORDS = 'Mia only';
export const OTHER_PARENTS_NAME = 'Dad only';

const AFTER_WARNINGS_AND_NUDGES = '2027-01-09T15:00Z';

// Pushes stay in the queue, as they do while a gateway is down.
const unreachableGateway = { send: async () => 'retry' };

/** One of each record that is a child's. `sender` is the child, or the parent acting for them. */
async function fillChild(parent, child, sender, title) {
  const task = await bodyOf(addTask(parent, child, { title }));
  await bodyOf(decline(parent, await bodyOf(sendProof(sender, task)), { comment: title }));
  await bodyOf(sendProof(sender, task));
  await bodyOf(sendJobProof(sender, await bodyOf(addJob(parent, child, { title }))));
  await bodyOf(addBook(sender, child, { title }));
  await bodyOf(addAchievement(sender, child, { title }));
  await bodyOf(addDeadline(sender, child, { title }));
  await bodyOf(addDeadline(parent, child, { title }));
  await bodyOf(addTimetableDay(parent, child, { items: [title] }));
  await bodyOf(addReminder(parent, child, { title, kind: 'voice', audioPath: await uploadClip(parent) }));
  await signInCodeFor(parent, child);

  // These fill the server's own tables: a job without proof is warned about, and a second Monday is merged.
  await bodyOf(addJob(parent, child, { title }));
  await bodyOf(addTimetableDay(parent, child, { items: [title] }));
}

async function playCompetition(parent, leader, runnerUp, target) {
  const competition = await bodyOf(addCompetition(parent, [leader, runnerUp], { target }));
  for (const scorer of [runnerUp, leader, leader]) await bodyOf(logPoints(parent, competition, scorer));
}

/** What a phone leaves on the server besides records. */
async function leaveTraces(person, displayName) {
  await bodyOf(person.patch(`/members/${person.id}`, { displayName }).set('Idempotency-Key', randomUUID()));
  await reportSchedule(person);
}

/** A family with rows in every table. The other parent has made and reviewed everything. */
export async function fullFamily(serverOptions = {}) {
  const family = await familyOfFour({ pushSender: unreachableGateway, ...serverOptions });
  const { server, otherParent, child, sibling } = family;
  await leaveTraces(child, CHILDS_WORDS);
  await leaveTraces(otherParent, OTHER_PARENTS_NAME);

  await fillChild(otherParent, child, child, CHILDS_WORDS);
  await fillChild(otherParent, await bodyOf(addChild(otherParent)), otherParent, 'Ava only');
  const sharedJob = await bodyOf(addJob(otherParent, child, { childIds: [child.id, sibling.id] }));
  await bodyOf(sendJobProof(child, sharedJob));
  await server.runUntil(AFTER_WARNINGS_AND_NUDGES);
  for (const waiting of await waitingSubmissions(otherParent)) await bodyOf(approve(otherParent, waiting));

  await playCompetition(otherParent, child, sibling, 20);
  await playCompetition(otherParent, child, sibling, 100);
  await bodyOf(addPeriod(otherParent));
  await bodyOf(addCountdown(otherParent));
  await parentCodeFrom(otherParent);
  return family;
}

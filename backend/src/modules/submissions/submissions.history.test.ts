import { HISTORY_PAGE_SIZE } from '@duckrow/domain/sync';
import { MINUTE, WEEK } from '@duckrow/domain/time/instants';
import { childWithApprovedAchievement, waitingSubmissions } from '../../../../test/factories/records';
import {
  addTask,
  approve,
  childWithWaitingPhoto,
  decline,
  sendProof,
  submitAndApprove,
} from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

const history = (viewer, query = {}) => viewer.get('/submissions/history').query(query);

async function finishTask(parent, child) {
  return submitAndApprove(parent, child, await bodyOf(addTask(parent, child)));
}

/** Mia has a task approved, and a minute later so has Leo. */
async function siblingsWithApprovedWork() {
  const family = await familyOfFour();
  const hers = await finishTask(family.parent, family.child);
  await family.server.runFor(MINUTE);
  return { ...family, hers, his: await finishTask(family.parent, family.sibling) };
}

test('a parent reads everyone’s approved work, newest first', async () => {
  const { parent, hers, his } = await siblingsWithApprovedWork();

  expect(await bodyOf(history(parent))).toMatchObject([his, hers]);
});

test('a parent can read one child’s', async () => {
  const { parent, sibling, his } = await siblingsWithApprovedWork();

  expect(await bodyOf(history(parent, { childId: sibling.id }))).toMatchObject([his]);
});

test('a child reads only their own', async () => {
  const { child, hers } = await siblingsWithApprovedWork();

  expect(await bodyOf(history(child))).toMatchObject([hers]);
});

test('a child cannot ask for a sibling’s', async () => {
  const { child, sibling } = await siblingsWithApprovedWork();

  const response = await history(child, { childId: sibling.id });

  expect(response.status).toBe(403);
});

test('declined and waiting tries are left out', async () => {
  const { parent, child, task, submission } = await childWithWaitingPhoto();
  await decline(parent, submission);
  await sendProof(child, task);

  expect(await bodyOf(history(parent))).toEqual([]);
});

test('an achievement that was edited and approved again is listed once', async () => {
  const { parent, edit } = await childWithApprovedAchievement();
  await edit({ title: 'Swam 50 metres' });
  await approve(parent, (await waitingSubmissions(parent))[0]);

  expect(await bodyOf(history(parent))).toMatchObject([{ title: 'Swam 50 metres', tryNumber: 2 }]);
});

test('work that has left the cache comes with its title and reward', async () => {
  const { server, parent, child } = await familyOfTwo();
  const { itemId } = await finishTask(parent, child);
  await parent.patch(`/tasks/${itemId}`, { rewardGiven: true });

  await server.runFor(30 * WEEK);

  expect(await bodyOf(history(child))).toMatchObject([
    { title: 'Tidy your room', task: { reward: 'Ice cream' } },
  ]);
});

test('pages neither skip nor repeat work that was approved in the same instant', async () => {
  const { parent, child } = await familyOfTwo();
  const count = HISTORY_PAGE_SIZE + 2;
  for (let done = 0; done < count; done += 1) await finishTask(parent, child);

  const first = await bodyOf(history(child));
  const second = await bodyOf(history(child, { before: first.at(-1).reviewedAt, beforeId: first.at(-1).id }));

  expect(second).toHaveLength(2);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(count);
});

import {
  addJob,
  childrenSharingJob,
  editJob,
  sendJobProof,
  statusByWeek,
} from '../../../../test/factories/jobs';
import { bodyOf, familyOfFour } from '../../../../test/server/people';

test('a child’s photos stay when the sibling who took their job over is deleted', async () => {
  const { parent, child, sibling } = await familyOfFour();
  const job = await bodyOf(addJob(parent, child));
  const { photoPath } = await bodyOf(sendJobProof(child, job));
  await editJob(parent, job, { childId: sibling.id });

  await sibling.delete('/me');

  expect((await child.get(`/media/${photoPath}`)).status).toBe(200);
});

test('renaming a job does not hand a sibling the week that a deleted child had done', async () => {
  const { parent, child, sibling, job } = await childrenSharingJob();
  await sendJobProof(child, job);
  await child.delete('/me');

  await editJob(parent, job, { title: 'Recycling' });

  expect(await statusByWeek(sibling)).toEqual({});
});

import { randomUUID } from 'node:crypto';
import { childWithWaitingPhoto } from '../../../../test/factories/tasks';
import { callerWith, familyOfFour, familyOfTwo, foundFamily, signUp } from '../../../../test/server/people';
import { makePhoto } from '../../../../test/server/photos';

async function statusForEachReader({ server, child, parent, sibling }, path) {
  const readers = {
    child,
    parent,
    sibling,
    neighbour: await foundFamily(server),
    stranger: callerWith(server),
  };
  const statuses = {};
  for (const [who, reader] of Object.entries(readers))
    statuses[who] = (await reader.get(`/media/${path}`)).status;
  return statuses;
}

describe.each([
  ['a photo', ''],
  ['a thumbnail', '?size=thumb'],
])('%s', (_what, query) => {
  test('is its uploader’s alone until it is attached', async () => {
    const family = await familyOfFour();
    const path = await family.child.uploadPhoto();

    const statuses = await statusForEachReader(family, path + query);

    expect(statuses).toEqual({ child: 200, parent: 403, sibling: 403, neighbour: 403, stranger: 401 });
  });

  test('is for those who see its record once it is attached', async () => {
    const family = await childWithWaitingPhoto(familyOfFour);

    const statuses = await statusForEachReader(family, family.submission.photoPath + query);

    expect(statuses).toEqual({ child: 200, parent: 200, sibling: 403, neighbour: 403, stranger: 401 });
  });
});

test('no shared cache may keep a photo', async () => {
  const { parent, submission } = await childWithWaitingPhoto();

  const response = await parent.get(`/media/${submission.photoPath}`);

  expect(response.headers['cache-control']).toMatch(/^private/);
});

test.each([`${randomUUID()}.jpg`, '..%2F..%2Fduckrow.db'])(
  'a path that was never uploaded is not found',
  async (path) => {
    const { parent } = await familyOfTwo();

    expect((await parent.get(`/media/${path}`)).status).toBe(404);
  },
);

test('a range beyond the file is refused in JSON, which no cache keeps', async () => {
  const { parent, submission } = await childWithWaitingPhoto();

  const response = await parent.get(`/media/${submission.photoPath}`).set('Range', 'bytes=999999-');

  expect(response.body).toMatchObject({ error: { code: 'invalid' } });
  expect(response.headers['cache-control']).toBe('no-store');
});

test('someone without a family cannot upload', async () => {
  const { server } = await familyOfTwo();
  const newcomer = await signUp(server);

  expect((await newcomer.upload(await makePhoto())).status).toBe(403);
});

import { makeOverweightPhoto, makePhotoOfBytes, makeTruncatedImage, plainImage } from '../factories/media';
import { makePhoto } from '../server/photos';
import { buildForTheseTests, familyOnServerProcess } from './server-process';

buildForTheseTests();

test('a server with a 64 MB heap refuses each oversize input and keeps serving', async () => {
  const { child } = await familyOnServerProcess({ NODE_OPTIONS: '--max-old-space-size=64' });

  const refusals = await Promise.all([
    child.upload(await makeOverweightPhoto()),
    child.upload(await makePhotoOfBytes(100_000_000)),
    child.upload(await plainImage(10_000, 10_000).png().toBuffer()),
    child.upload(await makeTruncatedImage('jpeg')),
    child
      .post('/tasks')
      .type('json')
      .send(`{"title":"${'a'.repeat(100_000_000)}"}`),
  ]);

  expect(refusals.map((response) => response.body.error.code)).toEqual([
    'file-too-large',
    'file-too-large',
    'too-many-pixels',
    'unreadable-media',
    'body-too-large',
  ]);
  await child.upload(await makePhoto({ width: 10_000, height: 5_000 })).expect(201);
});

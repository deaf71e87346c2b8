import { familyOfTwo } from '../../../test/server/people';

test('a browser may run nothing that an uploaded file holds', async () => {
  const { child } = await familyOfTwo();

  const { headers } = await child.get(`/media/${await child.uploadPhoto()}`).expect(200);

  expect(headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

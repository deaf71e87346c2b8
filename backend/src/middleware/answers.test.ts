import { familyOfFour } from '../../../test/server/people';

test.each(['/sync', '/members'])('a long answer of %s is compressed', async (path) => {
  const { parent } = await familyOfFour();

  const response = await parent.get(path).set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

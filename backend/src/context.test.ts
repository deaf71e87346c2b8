import { startServer } from '../../test/server/test-server';
import { transact } from './context';

test('an effect that fails stops neither the answer nor the effects after it', async () => {
  const { runtime } = await startServer();
  const laterEffect = jest.fn();

  const answer = transact(runtime, ({ afterCommit }) => {
    afterCommit(() => {
      throw new Error('resource busy');
    });
    afterCommit(laterEffect);
    return 'saved';
  });

  expect(answer).toBe('saved');
  expect(laterEffect).toHaveBeenCalledTimes(1);
});

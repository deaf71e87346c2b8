import { MINUTE } from '@duckrow/domain/time/instants';
import { familyOfTwo, joinAsChild } from '../../../../test/server/people';

test('of the pushes that wait for a gateway, only those about the deleted member are dropped', async () => {
  const { server, parent } = await familyOfTwo();
  await parent.pushes();
  const gatewayDown = jest.spyOn(server.runtime.pushSender, 'send').mockResolvedValue('retry');
  const ann = await joinAsChild(parent, 'Ann');
  await joinAsChild(parent, 'Anna');

  await ann.delete('/me');

  gatewayDown.mockRestore();
  await server.runFor(MINUTE);
  expect((await parent.pushes()).map(({ title }) => title)).toEqual([
    'Mia joined your family',
    'Anna joined your family',
  ]);
});

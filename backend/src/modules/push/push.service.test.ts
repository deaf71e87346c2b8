import { HOUR, MINUTE, SECOND } from '@duckrow/domain/time/instants';
import { addTask } from '../../../../test/factories/tasks';
import { bodyOf, callerWith, familyOfFour, familyOfTwo, PASSWORD } from '../../../../test/server/people';
import { transact } from '../../context';
import { queuePush, queueSilentPush } from './push.service';

const announcement = {
  topic: 'photos',
  text: 'approved',
  values: { title: 'Tidy your room' },
  link: { kind: 'task', id: 'a-task' },
};

describe('a push', () => {
  test('reaches each of the member’s devices', async () => {
    const { server, parent, child } = await familyOfTwo();
    const { token } = await bodyOf(
      callerWith(server).post('/auth/login', { email: child.email, password: PASSWORD }),
    );
    await bodyOf(callerWith(server, token).put('/push-address', { token: 'tablet', gateway: 'apns' }));

    await bodyOf(addTask(parent, child));

    const [alert] = await child.pushes();
    expect(server.runtime.pushSender.sentTo('tablet')).toEqual([
      { address: { token: 'tablet', gateway: 'apns' }, alert },
    ]);
  });

  test('does not reach a phone that has signed out', async () => {
    const { parent, child } = await familyOfTwo();
    await bodyOf(child.post('/auth/logout'));

    await bodyOf(addTask(parent, child));

    expect(await child.pushes()).toEqual([]);
  });

  test('does not reach a phone that a sibling has taken over', async () => {
    const { parent, child, sibling } = await familyOfFour();
    await bodyOf(sibling.put('/push-address', { token: child.pushToken, gateway: 'fcm' }));

    await bodyOf(addTask(parent, child));

    expect(await child.pushes()).toEqual([]);
  });

  test('does not reach a member who has switched its topic off', async () => {
    const { server, child } = await familyOfTwo();
    const recipient = { ...child.member, mutedTopics: ['photos'] };

    transact(server.runtime, (context) => queuePush(context, [recipient], announcement));

    expect(await child.pushes()).toEqual([]);
  });

  test('is undone with its change', async () => {
    const { server, child } = await familyOfTwo();
    const refusedChange = (context) => {
      queuePush(context, [child.member], announcement);
      throw new Error('refused');
    };

    expect(() => transact(server.runtime, refusedChange)).toThrow('refused');

    expect(await child.pushes()).toEqual([]);
  });

  test.each(['Tom & Jerry <3', '{{reward}}', '{{title}}', '$t(approved.title)', 'Save $$ and $&'])(
    'shows the title %s as it was typed',
    async (title) => {
      const { parent, child } = await familyOfTwo();

      await bodyOf(addTask(parent, child, { title }));

      expect(await child.pushes()).toMatchObject([{ title: `New task: ${title}` }]);
    },
  );
});

describe('silent pushes', () => {
  async function askToSync(...people) {
    const { runtime } = people[0].server;
    const members = people.map((person) => person.member);
    transact(runtime, (context) => queueSilentPush(context, members));
    await runtime.pushDispatcher.sendDue();
  }

  const countSilent = ({ server, pushToken }) =>
    server.runtime.pushSender.sentTo(pushToken).filter(({ alert }) => alert === null).length;

  test('of one minute become one at once and one at its end', async () => {
    const { server, child } = await familyOfTwo();
    for (let change = 0; change < 5; change += 1) {
      await askToSync(child);
      await server.runFor(10 * SECOND);
    }
    expect(countSilent(child)).toBe(1);

    await server.runFor(10 * SECOND);
    expect(countSilent(child)).toBe(2);

    await server.runFor(HOUR);
    expect(countSilent(child)).toBe(2);
  });

  test('go at once again after a quiet minute', async () => {
    const { server, child } = await familyOfTwo();
    await askToSync(child);
    await server.runFor(MINUTE);

    await askToSync(child);

    expect(countSilent(child)).toBe(2);
  });

  test('are counted for each device', async () => {
    const { parent, child } = await familyOfTwo();
    await askToSync(child);

    await askToSync(parent, child);

    expect([countSilent(parent), countSilent(child)]).toEqual([1, 1]);
  });

  test('hold no visible push back while they wait', async () => {
    const { parent, child } = await familyOfTwo();
    await askToSync(child);
    await askToSync(child);

    await bodyOf(addTask(parent, child));

    expect(await child.pushes()).toHaveLength(1);
  });
});

import { DAY, MINUTE, SECOND, timeBetween } from '@duckrow/domain/time/instants';
import { pino } from 'pino';
import { afterThisTest } from '../../../../test/clean-up';
import { addTask, addTasks } from '../../../../test/factories/tasks';
import { eventually } from '../../../../test/operations/eventually';
import { scratchFolder } from '../../../../test/operations/scratch-folder';
import { bodyOf, familyOfFour } from '../../../../test/server/people';
import { startServer, TEST_START } from '../../../../test/server/test-server';
import { openDataFolder } from '../../config/data-folder';
import { startSchedule } from '../../scheduled/schedule';

/** `send` records a push as delivered unless the test gives it another answer. */
async function familyWithGateway(options = {}) {
  const family = await familyOfFour(options);
  await family.parent.pushes();
  return { ...family, send: jest.spyOn(family.server.runtime.pushSender, 'send') };
}

/** Keeps the gateway busy with the next push, and returns how to end that with an outcome. */
function stallOnce(send) {
  let finish;
  send.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  return finish;
}

const titlesPushedTo = async (person) => (await person.pushes()).map((alert) => alert.title);
const deliveredTo = ({ pushToken }, server) => server.runtime.pushSender.sentTo(pushToken);

describe('while the gateway is slow with one phone', () => {
  test('requests are answered and other phones get their pushes', async () => {
    const { server, parent, child, sibling, send } = await familyWithGateway();
    stallOnce(send);

    await bodyOf(addTask(parent, child));
    await bodyOf(addTask(parent, sibling));

    await eventually(() => expect(deliveredTo(sibling, server)).toHaveLength(1));
  });

  test('that phone’s later pushes wait their turn', async () => {
    const { parent, child, send } = await familyWithGateway();
    const finish = stallOnce(send);
    await addTasks(parent, child, 3);
    expect(send).toHaveBeenCalledTimes(1);

    finish('sent');

    expect(await titlesPushedTo(child)).toEqual(['New task: Task 2', 'New task: Task 3']);
  });

  test('the schedule goes on', async () => {
    const { server, parent, child, sibling, send } = await familyWithGateway();
    stallOnce(send);
    await bodyOf(addTask(parent, child));
    send.mockResolvedValueOnce('retry');
    await bodyOf(addTask(parent, sibling));
    const sendDue = jest.spyOn(server.runtime.pushDispatcher, 'sendDue');
    afterThisTest(startSchedule(server.runtime));
    await eventually(() => expect(sendDue).toHaveBeenCalled());

    server.jumpTo('2027-01-07T09:01Z');

    await eventually(() => expect(deliveredTo(sibling, server)).toHaveLength(1));
  });
});

describe('a passing failure', () => {
  test('is retried at growing intervals, up to a quarter of an hour', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    const secondsTried = [];
    send.mockImplementation(async () => {
      secondsTried.push(timeBetween(TEST_START, server.now()) / SECOND);
      return 'retry';
    });
    await bodyOf(addTask(parent, child));
    await child.pushes();

    for (let step = 0; step < 360; step += 1) await server.runFor(10 * SECOND);

    expect(secondsTried).toEqual([0, 10, 30, 70, 150, 310, 630, 1270, 2170, 3070]);
  });

  test('lets no later push overtake', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    send.mockResolvedValueOnce('retry');
    await addTasks(parent, child, 2);

    await server.runFor(MINUTE);

    expect(await titlesPushedTo(child)).toEqual(['New task: Task 1', 'New task: Task 2']);
  });

  test('may be a sender that throws', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    send.mockRejectedValueOnce(new Error('connection reset'));
    await addTasks(parent, child, 1);
    await child.pushes();

    await server.runFor(MINUTE);

    expect(await titlesPushedTo(child)).toEqual(['New task: Task 1']);
  });

  test('is given up after a day', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    send.mockResolvedValueOnce('retry');
    await bodyOf(addTask(parent, child, { title: 'Yesterday' }));
    await child.pushes();

    await server.runFor(DAY + MINUTE);
    await bodyOf(addTask(parent, child, { title: 'Today' }));

    expect(await titlesPushedTo(child)).toEqual(['New task: Today']);
  });
});

test('a refused push is dropped and the next one goes', async () => {
  const { server, parent, child, send } = await familyWithGateway();
  send.mockResolvedValueOnce('refused');

  await addTasks(parent, child, 2);
  await server.runFor(MINUTE);

  expect(await titlesPushedTo(child)).toEqual(['New task: Task 2']);
});

describe('a dead token', () => {
  test('is sent nothing more', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    send.mockResolvedValueOnce('dead-token');

    await addTasks(parent, child, 3);
    await server.runFor(MINUTE);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('hands its push to a token that the phone has registered meanwhile', async () => {
    const { server, parent, child, send } = await familyWithGateway();
    const finish = stallOnce(send);
    await bodyOf(addTask(parent, child));
    await bodyOf(child.put('/push-address', { token: 'new-token', gateway: 'fcm' }));

    finish('dead-token');
    await server.runFor(0);

    expect(server.runtime.pushSender.sentTo('new-token')).toHaveLength(1);
  });
});

test('a restart loses no push, not even one that the gateway had', async () => {
  const dataFolder = scratchFolder();
  const { parent, child, send } = await familyWithGateway(openDataFolder(dataFolder));
  stallOnce(send);
  await addTasks(parent, child, 2);

  const restarted = await startServer(openDataFolder(dataFolder));
  await restarted.runFor(0);

  expect(deliveredTo(child, restarted)).toHaveLength(2);
});

test('a push goes only once while the database cannot be written', async () => {
  const { server, parent, child, send } = await familyWithGateway({ logger: pino({ level: 'silent' }) });
  const finish = stallOnce(send);
  await bodyOf(addTask(parent, child));
  server.runtime.db.$client.pragma('query_only = ON');
  finish('sent');

  await server.runFor(MINUTE);
  await server.runFor(MINUTE);

  expect(send).toHaveBeenCalledTimes(1);
});

test('writes are still flushed in full after a push', async () => {
  const { server, parent, child } = await familyWithGateway();
  await bodyOf(addTask(parent, child));

  await child.pushes();

  const FULL = 2;
  expect(server.runtime.db.$client.pragma('synchronous', { simple: true })).toBe(FULL);
});

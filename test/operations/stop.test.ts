import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { addTask, childWithWaitingPhoto, submitAndApprove } from '../factories/tasks';
import { bodyOf } from '../server/people';
import { eventually } from './eventually';
import { buildForTheseTests, comeBackTo, familyOnServerProcess } from './server-process';

buildForTheseTests();

/** A request that the server has begun on, which it shows by asking for the body. */
async function beginRequest({ server, token }, method, route) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const outgoing = request(server.url + route, { method, headers });
  const answer = once(outgoing, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  await once(outgoing, 'continue');
  return { answer, end: (body?) => outgoing.end(JSON.stringify(body)) };
}

describe('on SIGTERM', () => {
  test('a waiting sync is answered', async () => {
    const { server, child } = await familyOnServerProcess();
    const { cursor } = await child.sync();
    const sync = await beginRequest(child, 'GET', `/sync?since=${cursor}&wait=60`);
    sync.end();

    await server.stop('SIGTERM');

    expect(await sync.answer).toMatchObject({ status: 200, body: { cursor } });
  });

  test('a write that is still arriving is finished', async () => {
    const { server, parent, child } = await familyOnServerProcess();
    const write = await beginRequest(parent, 'POST', '/tasks');
    void server.stop('SIGTERM');
    await eventually(() => expect(server.output()).toContain('Stopping'));

    write.end({ id: randomUUID(), childId: child.id, title: 'Feed the cat', reward: 'A story' });

    expect((await write.answer).status).toBe(201);
  });

  test('the server exits cleanly and leaves the database in one file', async () => {
    const { server } = await familyOnServerProcess();

    const { exitCode } = await server.stop('SIGTERM');

    expect(exitCode).toBe(0);
    expect(existsSync(path.join(server.dataFolder, 'duckrow.db-wal'))).toBe(false);
  });
});

/** Runs four approval loops at once and kills the server in their midst. Returns the approvals that it answered. */
async function approveUntilKilled({ server, parent, child }) {
  const acknowledged = [];
  const loop = async () => {
    for (;;) {
      acknowledged.push(await submitAndApprove(parent, child, await bodyOf(addTask(parent, child))));
      if (acknowledged.length === 12) await server.stop('SIGKILL');
    }
  };
  await Promise.allSettled([loop(), loop(), loop(), loop()]);
  return acknowledged;
}

describe('after kill -9', () => {
  test('every acknowledged write is there with its photo', async () => {
    const family = await familyOnServerProcess();
    const acknowledged = await approveUntilKilled(family);

    const parent = await comeBackTo(family.server.dataFolder, family.parent);

    expect(acknowledged.length).toBeGreaterThanOrEqual(12);
    expect((await parent.sync()).records.submissions).toEqual(expect.arrayContaining(acknowledged));
    for (const { photoPath } of acknowledged) await parent.get(`/media/${photoPath}`).expect(200);
  });

  test('a phone carries on from its cursor', async () => {
    const { server, child } = await familyOnServerProcess();
    const { cursor } = await child.sync();
    await server.stop('SIGKILL');

    const childAgain = await comeBackTo(server.dataFolder, child);

    expect(await childAgain.sync(cursor)).toMatchObject({ cursor, fresh: false });
  });

  test('a file that was left without a row is swept at the next start', async () => {
    const { server, parent, familyFolder } = await childWithWaitingPhoto(familyOnServerProcess);
    await server.stop('SIGKILL');
    const stray = path.join(familyFolder, `${randomUUID()}.jpg`);
    writeFileSync(stray, 'half a photo');
    utimesSync(stray, 0, 0);

    await comeBackTo(server.dataFolder, parent);

    await eventually(() => expect(existsSync(stray)).toBe(false));
  });
});

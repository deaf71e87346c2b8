import { childWithVoiceReminder } from '../../../../test/factories/planner';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { clipFileName, fetchClip, playClip } from './clips';

async function offlinePhoneWithClip() {
  const { child, reminder } = await childWithVoiceReminder();
  const { client, services, network } = await phoneOf(child);
  await client.catchUp();
  network.isOffline = true;
  await client.catchUp();
  return { client, services, path: reminder.audioPath };
}

test('a clip that came with a sync is there offline', async () => {
  const { client, services, path } = await offlinePhoneWithClip();

  expect(await fetchClip(client, path)).toBe(services.files.uriOf(clipFileName(path)));
});

test('a clip that is not on the phone says that it needs a connection', async () => {
  const { client, services, path } = await offlinePhoneWithClip();
  await services.files.remove(clipFileName(path));

  await expect(fetchClip(client, path)).rejects.toMatchObject({ code: 'unreachable' });
});

test('a clip that is stopped before it is ready never plays', async () => {
  const { client, services, path } = await offlinePhoneWithClip();

  playClip(client, path, { onFinish: jest.fn(), onFailure: jest.fn() }).stop();
  await new Promise(setImmediate);

  expect(services.audio.played).toEqual([]);
});

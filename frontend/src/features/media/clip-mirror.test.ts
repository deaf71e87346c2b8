import { addReminder, childWithVoiceReminder, uploadClip } from '../../../../test/factories/planner';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';
import { makeClip } from '../../../../test/server/photos';
import { clipFileName } from './clips';
import { keepForUpload } from './keep';

async function syncedPhoneOf(person) {
  const phone = await phoneOf(person);
  await phone.client.catchUp();
  return phone;
}

test('a voice reminder’s clip is downloaded to the phone of the child whom it is for', async () => {
  const { child } = await childWithVoiceReminder();

  const phone = await syncedPhoneOf(child);

  expect([...phone.services.files.kept.values()]).toEqual([makeClip()]);
});

test('a sibling’s phone gets no clip', async () => {
  const { sibling } = await childWithVoiceReminder(familyOfFour);

  const phone = await syncedPhoneOf(sibling);

  expect(await phone.services.files.list()).toEqual([]);
});

test('a clip is downloaded only once', async () => {
  const { child } = await childWithVoiceReminder();
  const phone = await syncedPhoneOf(child);
  const download = jest.spyOn(phone.services.files, 'download');

  await phone.client.catchUp();

  expect(download).not.toHaveBeenCalled();
});

test('a new recording takes the place of the old', async () => {
  const { parent, child, reminder } = await childWithVoiceReminder();
  const phone = await syncedPhoneOf(child);
  const audioPath = await uploadClip(parent);

  await bodyOf(parent.patch(`/reminders/${reminder.id}`, { audioPath }));
  await phone.client.catchUp();

  expect(await phone.services.files.list()).toEqual([clipFileName(audioPath)]);
});

test('a deleted reminder’s clip leaves the phone', async () => {
  const { parent, child, reminder } = await childWithVoiceReminder();
  const phone = await syncedPhoneOf(child);

  await bodyOf(parent.delete(`/reminders/${reminder.id}`));
  await phone.client.catchUp();

  expect(await phone.services.files.list()).toEqual([]);
});

test('a download that failed is tried again at the next opening', async () => {
  const { parent, child } = await familyOfTwo();
  const phone = await syncedPhoneOf(child);
  const audioPath = await uploadClip(parent);
  await bodyOf(addReminder(parent, child, { kind: 'voice', audioPath }));
  const download = jest.spyOn(phone.services.files, 'download').mockRejectedValue(new Error('Cut off'));
  await phone.client.catchUp();

  download.mockRestore();
  await phone.client.catchUp();

  expect(await phone.services.files.list()).toEqual([clipFileName(audioPath)]);
});

test('a recording that has not been uploaded is left alone', async () => {
  const { parent } = await familyOfTwo();
  const { client, services } = await phoneOf(parent);
  const recording = await services.audio.record();
  const audioPath = await keepForUpload(services, await recording.finish(), 'm4a');

  await client.catchUp();

  expect(await services.files.list()).toEqual([clipFileName(audioPath)]);
});

test('signing out removes the clips', async () => {
  const { child } = await childWithVoiceReminder();
  const phone = await syncedPhoneOf(child);

  await phone.client.session.signOut();

  expect(await phone.services.files.list()).toEqual([]);
});

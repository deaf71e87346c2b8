import { act, screen, waitFor } from '@testing-library/react-native';
import { childWithVoiceReminder } from '../../../../test/factories/planner';
import { openAppAs, press, type } from '../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../test/server/people';

/** Starts recording in a new reminder, and resolves to the phone and to a spy on the end of that recording. */
async function startRecordingAs(parent) {
  const phone = await openAppAs(parent);
  const recording = await phone.services.audio.record();
  phone.services.audio.record = async () => recording;
  await press('Reminders');
  await press('Add reminder');
  await press('Voice', 'radio');
  await press('Record');
  await screen.findByText(/^Recording/);
  return { phone, finish: jest.spyOn(recording, 'finish') };
}

test('leaving the editor stops the recording', async () => {
  const { parent } = await familyOfTwo();
  const { finish } = await startRecordingAs(parent);

  await press('Back');
  await press('Leave');

  await waitFor(() => expect(finish).toHaveBeenCalledTimes(1));
});

test('leaving the app ends the recording and keeps what was said', async () => {
  const { parent } = await familyOfTwo();
  const { phone } = await startRecordingAs(parent);

  await act(async () => phone.services.system.activeChanges.tell(false));

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a clip is not uploaded once the reminder is switched back to text', async () => {
  const { parent } = await familyOfTwo();
  const { phone } = await startRecordingAs(parent);
  await press('Stop recording');
  await screen.findByRole('button', { name: 'Play' });
  await type('Reminder', 'Feed the cat');
  await press('Monday', 'checkbox');

  await press('Text', 'radio');
  await press('Save reminder');

  await waitFor(async () => expect(await parent.list('/reminders')).toMatchObject([{ kind: 'text' }]));
  expect(phone.network.requests).not.toContain('POST /media');
});

test('opening the editor stops the clip that was playing', async () => {
  const { parent } = await childWithVoiceReminder();
  const stop = jest.fn();
  const play = jest.fn(async () => ({ stop }));
  await openAppAs(parent, { audio: { play } });
  await press('Reminders');
  await press(/Practise piano/);
  await press('Play');
  await waitFor(() => expect(play).toHaveBeenCalled());

  await press('Edit');

  await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
});

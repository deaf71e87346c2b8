import { AudioModule, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { audio } from './audio';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { extension: '.m4a', android: { outputFormat: 'mpeg4' }, ios: { outputFormat: 'aac ' } },
  },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
  setAudioModeAsync: jest.fn(),
}));

const CLIP = 'file:///cache/recording.m4a';

async function startRecording() {
  const recorder = {
    uri: CLIP,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return { recorder, recording: await audio.record(60) };
}

async function startPlaying() {
  const addListener = jest.fn(() => ({ remove: jest.fn() }));
  const player = { addListener, play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const onFinish = jest.fn();
  const playback = await audio.play(CLIP, onFinish);
  return { player, playback, onFinish, reportStatus: addListener.mock.lastCall[1] };
}

test('a refused microphone is reported', async () => {
  expect(await audio.requestMicrophone()).toBe(false);
});

test('recording is switched on together with sound in silent mode, as iOS demands', async () => {
  await startRecording();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test("the recorder gets its own platform's format", async () => {
  await startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    outputFormat: Platform.select({ android: 'mpeg4', ios: 'aac ' }),
  });
});

test('the recorder keeps the time limit itself', async () => {
  const { recorder } = await startRecording();

  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 60 });
});

test('finishing gives the file', async () => {
  const { recording } = await startRecording();

  expect(await recording.finish()).toBe(CLIP);
});

test('finishing twice stops the recorder once', async () => {
  const { recorder, recording } = await startRecording();

  await Promise.all([recording.finish(), recording.finish()]);

  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

test('a recorder that fails to stop still lets go of the microphone', async () => {
  const { recorder, recording } = await startRecording();
  recorder.stop.mockRejectedValue(new Error('stop failed'));

  await expect(recording.finish()).rejects.toThrow('stop failed');

  expect(recorder.release).toHaveBeenCalled();
});

test('a clip plays on a phone in silent mode', async () => {
  const { player } = await startPlaying();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: false,
    playsInSilentMode: true,
  });
  expect(player.play).toHaveBeenCalled();
});

test.each([
  ['reaches its end', { didJustFinish: true, error: null }],
  ['cannot be played', { error: 'Source error' }],
])('a clip that %s is finished', async (_name, status) => {
  const { onFinish, reportStatus } = await startPlaying();

  reportStatus(status);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a clip that is still playing is not finished', async () => {
  const { onFinish, reportStatus } = await startPlaying();

  reportStatus({ didJustFinish: false, error: null });

  expect(onFinish).not.toHaveBeenCalled();
});

test('stopping a finished clip leaves its released player alone', async () => {
  const { player, playback, reportStatus } = await startPlaying();
  reportStatus({ didJustFinish: true });

  playback.stop();

  expect(player.release).toHaveBeenCalledTimes(1);
});

import { AppState, BackHandler, Share } from 'react-native';
import { system } from './system';

jest.mock('./connection', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Kolkata', uses24hourClock: false }],
  getLocales: () => [{ languageCode: 'hi' }, { languageCode: null }, { languageCode: 'en' }],
}));

function heardFor(states) {
  const heard = [];
  system.onActiveChange((isActive) => heard.push(isActive));
  states.forEach(AppState.addEventListener.mock.lastCall[1]);
  return heard;
}

test("the phone's languages come in order, without those that have no code", () => {
  expect(system.preferredLanguages()).toEqual(['hi', 'en']);
});

test("the time zone is the phone's", () => {
  expect(system.timeZone()).toBe('Asia/Kolkata');
});

test('a phone with a 12-hour clock says so', () => {
  expect(system.uses24HourClock()).toBe(false);
});

test('leaving the app and coming back are announced', () => {
  expect(heardFor(['background', 'active'])).toEqual([false, true]);
});

test('a prompt over the app does not count as leaving it', () => {
  expect(heardFor(['inactive'])).toEqual([]);
});

test('a press of the back button goes to its handler and no further', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  system.onBackPress(handler);

  const isTaken = addListener.mock.lastCall[1]();

  expect(handler).toHaveBeenCalled();
  expect(isTaken).toBe(true);
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await system.share('Join us with K7M2QX');

  expect(share).toHaveBeenCalledWith({ message: 'Join us with K7M2QX' });
});

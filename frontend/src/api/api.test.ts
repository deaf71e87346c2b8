import { once } from 'node:events';
import { SECOND } from '@duckrow/domain/time/instants';
import { fakeTheTimers } from '../../../test/phone/fake-timers';
import { createApi } from './api';
import { isRefusal } from './failure';

const SAVE = { method: 'POST', url: '/tasks' };

const apiOver = (adapter) => createApi({ url: 'https://duckrow.example', adapter }, 'token');
const answeredWith = (status, data = '') => apiOver(async () => ({ status, data, headers: {} }))(SAVE);

/** A call that the server never answers. */
function unansweredCall(request = {}) {
  fakeTheTimers();
  const call = { failure: null };
  const api = apiOver(async (config) => {
    call.reportProgress = config.onUploadProgress;
    await once(config.signal, 'abort');
    throw new Error('Aborted');
  });
  api({ ...SAVE, ...request }).catch(({ code }) => (call.failure = code));
  return call;
}

test('a call times out after 15 seconds, and no sooner', async () => {
  const call = unansweredCall();

  await jest.advanceTimersByTimeAsync(15 * SECOND - 1);
  expect(call.failure).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(call.failure).toBe('timed-out');
});

test('the time that the server was asked to hold a call does not count against it', async () => {
  const call = unansweredCall({ heldFor: 25 * SECOND });

  await jest.advanceTimersByTimeAsync(39 * SECOND);

  expect(call.failure).toBeNull();
});

test('a slow upload times out only once it stops moving', async () => {
  const call = unansweredCall({ data: new FormData() });

  await jest.advanceTimersByTimeAsync(14 * SECOND);
  call.reportProgress();
  await jest.advanceTimersByTimeAsync(14 * SECOND);
  expect(call.failure).toBeNull();

  await jest.advanceTimersByTimeAsync(SECOND);
  expect(call.failure).toBe('timed-out');
});

test('a hotel’s sign-in page does not pass for an answer', async () => {
  await expect(answeredWith(200, '<h1>Welcome</h1>')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([400, 403, 404, 409, 413, 415])('%i is a refusal', async (status) => {
  expect(await answeredWith(status).catch(isRefusal)).toBe(true);
});

test.each([302, 401, 408, 429, 500, 502, 507])('%i is worth trying again', async (status) => {
  expect(await answeredWith(status).catch(isRefusal)).toBe(false);
});

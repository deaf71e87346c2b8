import { afterThisTest } from '../clean-up';

const NEEDED_BY_THE_SERVER = [
  'Date',
  'hrtime',
  'performance',
  'nextTick',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
];

/** Until the test ends, a timer fires only when the test advances Jest's clock. Requests still run in real time. */
export function fakeTheTimers() {
  jest.useFakeTimers({ doNotFake: NEEDED_BY_THE_SERVER });
  afterThisTest(() => jest.useRealTimers());
}

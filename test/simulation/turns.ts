import { setImmediate } from 'node:timers/promises';

/** Requests, answers and slow disk writes wait here, so that the dice alone decide what overtakes what. */
export function createTurns(dice) {
  const waiting = [];
  let realWork = null;

  async function settle() {
    await setImmediate();
    while (realWork) {
      await realWork;
      await setImmediate();
    }
  }

  return {
    isQuiet: () => waiting.length === 0,
    wait: () => new Promise((resolve) => waiting.push(resolve)),

    /** Holds back the next turn until work that takes real time is done. */
    during(work) {
      realWork = work.finally(() => (realWork = null));
      return realWork;
    },

    async take(count) {
      await settle();
      for (let taken = 0; taken < count && waiting.length > 0; taken += 1) {
        const [resume] = waiting.splice(dice.below(waiting.length), 1);
        resume();
        await settle();
      }
    },
  };
}

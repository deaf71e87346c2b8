import { setTimeout } from 'node:timers/promises';

/** Repeats an expectation until it holds, for work that no response waits for. */
export async function eventually(expectation) {
  const giveUpAt = Date.now() + 30_000;
  for (;;) {
    try {
      return await expectation();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await setTimeout(20);
    }
  }
}

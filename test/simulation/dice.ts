import crypto from 'node:crypto';
import { afterThisTest } from '../clean-up';

/** Chance that follows from the seed. It also takes over ids and `Math.random` until the test ends. */
export function seedDice(seed) {
  let throws = 0;
  const nextHex = () =>
    crypto
      .createHash('sha1')
      .update(`${seed}/${(throws += 1)}`)
      .digest('hex');
  const fraction = () => parseInt(nextHex().slice(0, 8), 16) / 2 ** 32;
  const newId = () => nextHex().replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

  // Jest itself calls this now and then, so it must not use up throws.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  jest.spyOn(crypto, 'randomUUID').mockImplementation(newId);
  afterThisTest(() => jest.restoreAllMocks());

  const below = (limit) => Math.floor(fraction() * limit);
  const pick = (items) => items[below(items.length)];
  return {
    newId,
    below,
    pick,
    chance: (probability) => fraction() < probability,
    /** Picks from `[weight, item]` pairs. */
    pickWeighted: (pairs) => pick(pairs.flatMap(([weight, item]) => Array(weight).fill(item))),
  };
}

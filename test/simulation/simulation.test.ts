import { cleanUp } from '../clean-up';
import { prepareFamily, simulate } from './simulate';

// SIMULATION_SEEDS=1000 plays more. SIMULATION_FIRST_SEED=412 SIMULATION_SEEDS=1 replays one that failed.
const seedCount = Number(process.env.SIMULATION_SEEDS ?? 20);
const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

let family;

beforeAll(async () => {
  family = await prepareFamily();
  await cleanUp();
});

test.each(seeds)('nothing is lost, doubled or shown to the wrong child with seed %i', async (seed) => {
  await simulate(family, seed);
});

test('a seed plays out the same way twice', async () => {
  const first = await simulate(family, 1);
  await cleanUp();

  const second = await simulate(family, 1);

  expect(first.timesApplied.size).toBeGreaterThan(10);
  expect([...second.timesApplied]).toEqual([...first.timesApplied]);
});

import { cleanUp } from '../clean-up';
import { prepareFamily, simulate } from './simulate';

// SIMULATION_SEEDS=1000 plays more. SIMULATION_FIRST_SEED=412 SIMULATION_SEEDS=1 replays one that failed.
const { SIMULATION_SEEDS = 20, SIMULATION_FIRST_SEED = 1 } = process.env;
const seeds = Array.from(
  { length: Number(SIMULATION_SEEDS) },
  (_, index) => Number(SIMULATION_FIRST_SEED) + index,
);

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

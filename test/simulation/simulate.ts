import { SECOND } from '@duckrow/domain/time/instants';
import { Failure } from '../../frontend/src/api/failure';
import { fakeTheTimers } from '../phone/fake-timers';
import { familyOfFour } from '../server/people';
import { makePhoto } from '../server/photos';
import { checkAgreement, checkFiles, checkPrivacy, checkPromise, checkServer } from './checks';
import { seedDice } from './dice';
import { thingsToDo } from './family-life';
import { createLedger } from './ledger';
import { startRestartableServer } from './restartable-server';
import { createTurns } from './turns';
import { DiskFault, unreliablePhone } from './unreliable-phone';
import { bringBack, passTime, upsetsOf } from './upsets';

const STEPS = 60;

// Long enough for a held sync to be answered, and too short for it to time out.
const CALM_ROUND = 30 * SECOND;

/** Made once and copied for each seed, since hashing four passwords takes longer than a run. */
export async function prepareFamily() {
  seedDice('family');
  const { server, parent, otherParent, child, sibling } = await familyOfFour();
  return {
    database: server.runtime.db.$client.serialize(),
    timezone: parent.family.timezone,
    parents: [parent, otherParent],
    children: [child, sibling],
    photo: await makePhoto(),
  };
}

async function createWorld(family, seed) {
  const dice = seedDice(seed);
  const world = {
    family,
    dice,
    server: await startRestartableServer(family.database),
    turns: createTurns(dice),
    ledger: createLedger(),
    isCalm: true,
    mishap: (probability) => !world.isCalm && dice.chance(probability),
    crashes: [],
    noteError(error) {
      if (!(error instanceof Failure || error instanceof DiskFault)) world.crashes.push(error);
    },
  };
  return world;
}

/** Starts something on one phone, and lets only some of what is under way finish. */
async function step(world, phone) {
  const { dice, turns } = world;
  if (dice.chance(0.35)) await dice.pickWeighted(upsetsOf(world, phone))();
  else if (phone.me()) dice.pickWeighted(thingsToDo(world, phone))().catch(world.noteError);
  else await bringBack(world, phone);
  await turns.take(dice.below(12));
}

/** The faults end. An app that is open gets no prod: its own timers have to bring it up to date. */
async function calmDown(world, phones, rounds) {
  world.isCalm = true;
  for (const phone of phones) Object.assign(phone, { isOffline: false, isDiskFull: false });
  for (let round = 0; round < rounds; round += 1) {
    passTime(world, CALM_ROUND);
    // One phone at a time, since a child's new sign-in code cancels their last.
    for (const phone of phones) {
      await bringBack(world, phone);
      await world.turns.take(1000);
    }
    if (!world.turns.isQuiet()) throw new Error('A phone keeps calling the server without a pause');
  }
}

/** Plays one seed, and throws if the app or the server breaks a promise. The same seed always plays out alike. */
export async function simulate(family, seed) {
  fakeTheTimers();
  const world = await createWorld(family, seed);
  const phones = [...family.parents, ...family.children].map((owner) => unreliablePhone(world, owner));
  for (const phone of phones) await phone.storeSession();
  await calmDown(world, phones, 1);

  world.isCalm = false;
  for (let count = 0; count < STEPS; count += 1) {
    await step(world, world.dice.pick(phones));
    for (const phone of phones.filter(({ isOpen }) => isOpen)) {
      checkPromise(world, phone);
      checkPrivacy(phone);
    }
  }

  await calmDown(world, phones, 4);
  await checkServer(world);
  for (const phone of phones) await checkAgreement(world, phone);

  // What the disks hold must lead to the same end.
  for (const phone of phones) phone.kill();
  await calmDown(world, phones, 1);
  for (const phone of phones) {
    checkPromise(world, phone);
    checkPrivacy(phone);
    checkFiles(phone);
    await checkAgreement(world, phone);
  }
  expect(world.crashes).toEqual([]);
  return world.ledger;
}

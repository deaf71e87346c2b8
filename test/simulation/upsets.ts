import { addTime, DAY, SECOND } from '@duckrow/domain/time/instants';
import { signInWithCode } from '../../frontend/src/features/session/enter';
import { signInCodeFor } from '../factories/accounts';
import { bodyOf, callerWith } from '../server/people';

export function passTime({ server }, milliseconds) {
  server.jumpTo(addTime(server.now(), milliseconds));
  jest.advanceTimersByTime(milliseconds);
}

const parentAtHome = ({ server, family }) => callerWith(server, family.parents[0].token);

/** Opens a closed app, or signs a child in to a signed-out one: the phone's owner, or sometimes their sibling. */
export async function bringBack(world, phone) {
  if (phone.isBusy && phone.client) return;
  if (!phone.isOpen) return occupy(world, phone, phone.open());
  if (phone.state().session) return;

  const child = world.dice.pick([phone.owner, ...world.family.children]);
  const { client } = phone;
  occupy(world, phone, signInWithCode(client, await signInCodeFor(parentAtHome(world), child)));
}

function occupy({ noteError }, phone, work) {
  phone.isBusy = true;
  work.catch(noteError).finally(() => (phone.isBusy = false));
}

/** What can befall a phone or the server, as `[weight, happen]` pairs. */
export function upsetsOf(world, phone) {
  const { dice, server, ledger } = world;
  const me = phone.me();
  const childOnly = me?.role === 'child' ? 1 : 0;
  const waitingCount = me ? phone.state().outbox.length : 0;

  function signOut() {
    ledger.giveUp(phone.state().outbox);
    occupy(world, phone, phone.client.session.signOut());
  }

  // Long enough for the server to sweep the uploads that no record has claimed.
  function restartServerDaysLater() {
    server.jumpTo(addTime(server.now(), 2 * DAY));
    return server.restart();
  }

  return [
    [12, () => passTime(world, dice.pick([1, 2, 5, 20]) * SECOND)],
    [phone.isOffline ? 10 : 3, () => (phone.isOffline = !phone.isOffline)],
    [phone.isDiskFull ? 20 : 1, () => (phone.isDiskFull = !phone.isDiskFull)],
    [2, phone.kill],
    [1, server.restart],
    [1, restartServerDaysLater],
    [childOnly, signOut],
    [childOnly * (1 + waitingCount), () => bodyOf(parentAtHome(world).post(`/members/${me.id}/sign-out`))],
  ];
}

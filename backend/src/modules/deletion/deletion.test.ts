import { DAY, HOUR } from '@duckrow/domain/time/instants';
import {
  addChild,
  familyWithAddedChild,
  joinAsNewcomer,
  newcomer,
  parentCodeFrom,
  refusedWith,
  signIn,
  signInByCode,
  signInCodeFor,
  startWaitingSync,
  trySignUp,
} from '../../../../test/factories/accounts';
import { wokenBy } from '../../../../test/factories/planner';
import { storedTables } from '../../../../test/factories/stored-data';
import { childWithWaitingPhoto } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo, foundFamily, joinAsParent } from '../../../../test/server/people';

const SIGNED_OUT = refusedWith(401, 'signed-out');
const PARENT_STAYS = refusedWith(403, 'parent-stays');

const remove = (remover, member) => remover.delete(`/members/${member.id}`);

async function familyWithLaterParent() {
  const family = await familyOfTwo();
  await family.server.runFor(DAY);
  return { ...family, laterParent: await joinAsParent(family.parent) };
}

describe('deleting my data', () => {
  test('an account without a family leaves no row', async () => {
    const { server, person } = await newcomer();

    await person.delete('/me');

    expect(Object.values(storedTables(server)).flat()).toEqual([]);
  });

  test('the password no longer signs in', async () => {
    const { server, child } = await familyOfTwo();

    await child.delete('/me');

    expect((await signIn(server, child.email)).status).toBe(401);
  });

  test('the address can sign up again', async () => {
    const { server, child } = await familyOfTwo();

    await child.delete('/me');

    expect((await trySignUp(server, { email: child.email })).status).toBe(201);
  });

  test('a sibling keeps their photo', async () => {
    const { child, sibling, submission } = await childWithWaitingPhoto(familyOfFour);

    await bodyOf(sibling.delete('/me'));

    expect((await child.get(`/media/${submission.photoPath}`)).status).toBe(200);
  });
});

describe('the last parent deleting their data', () => {
  test('a child’s open app is signed out at once', async () => {
    const { parent, child } = await familyOfTwo();
    const { answer } = await startWaitingSync(child);

    await parent.delete('/me');

    expect(await answer).toMatchObject(SIGNED_OUT);
  });

  test('another family keeps its photo', async () => {
    const { server, child, submission } = await childWithWaitingPhoto();
    const neighbour = await foundFamily(server);

    await bodyOf(neighbour.delete('/me'));

    expect((await child.get(`/media/${submission.photoPath}`)).status).toBe(200);
  });
});

describe('removing a child', () => {
  test('their open app is signed out at once', async () => {
    const { parent, child } = await familyOfTwo();
    const { answer } = await startWaitingSync(child);

    await remove(parent, child);

    expect(await answer).toMatchObject(SIGNED_OUT);
  });

  test('a parent’s closed app that rang for them is asked to reschedule', async () => {
    const { parent, otherParent, child } = await familyOfFour();
    await otherParent.patch(`/members/${otherParent.id}`, { hearsChildren: true });

    expect(await wokenBy(remove(parent, child), [otherParent])).toEqual(['Dad']);
  });

  test('sending their create again does not bring them back', async () => {
    const { parent, addedChild } = await familyWithAddedChild();
    await remove(parent, addedChild);

    await addChild(parent, { id: addedChild.id });

    expect(await parent.list('/members')).toHaveLength(2);
  });
});

describe('removing a parent', () => {
  test.each([
    [7 * 24 - 1, 204],
    [7 * 24, 403],
  ])('%i hours after they joined, an earlier parent gets %i', async (hours, status) => {
    const { server, parent, laterParent } = await familyWithLaterParent();

    await server.runFor(hours * HOUR);

    expect((await remove(parent, laterParent)).status).toBe(status);
  });

  test('a later parent cannot remove an earlier one, even in a new family', async () => {
    const { parent, laterParent } = await familyWithLaterParent();

    expect(await remove(laterParent, parent)).toMatchObject(PARENT_STAYS);
  });

  test('a parent cannot remove themself and leave the children without one', async () => {
    const { parent } = await familyOfTwo();

    expect(await remove(parent, parent)).toMatchObject(PARENT_STAYS);
  });

  test('no code that they made or saw lets them back in', async () => {
    const { server, parent, child, laterParent } = await familyWithLaterParent();
    const parentCode = await parentCodeFrom(laterParent);
    const childsCode = await signInCodeFor(laterParent, child);

    await remove(parent, laterParent);

    const responses = [
      await joinAsNewcomer(server, laterParent.family.inviteCode),
      await joinAsNewcomer(server, parentCode),
      await signInByCode(server, childsCode),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

import { MINUTE } from '@duckrow/domain/time/instants';
import {
  deviceByCode,
  familyWithAddedChild,
  refusedWith,
  signInByCode,
  signInCodeFor,
} from '../../../../test/factories/accounts';
import { columnsHolding } from '../../../../test/factories/stored-data';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

async function childWithCode() {
  const family = await familyOfTwo();
  return { ...family, code: await signInCodeFor(family.parent, family.child) };
}

describe('making a sign-in code', () => {
  test('it has eight characters without look-alikes, and says when it ends', async () => {
    const { parent, child } = await familyOfTwo();

    expect(await bodyOf(parent.post(`/members/${child.id}/sign-in-code`))).toEqual({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      expiresAt: '2027-01-07T09:15:00.000Z',
    });
  });

  test('it is not stored as it is shown', async () => {
    const { server, code } = await childWithCode();

    expect(columnsHolding(server, [code])).toEqual([]);
  });

  test('a new one cancels the last', async () => {
    const { server, parent, child, code } = await childWithCode();

    await signInCodeFor(parent, child);

    expect(await signInByCode(server, code)).toMatchObject(refusedWith(404, 'wrong-code'));
  });

  test.each([
    ['parent', 'otherParent'],
    ['parent', 'parent'],
    ['child', 'child'],
  ])('a %s cannot make one for the %s', async (maker, owner) => {
    const family = await familyOfFour();

    const response = await family[maker].post(`/members/${family[owner].id}/sign-in-code`);

    expect(response.status).toBe(403);
  });
});

describe('signing in by code', () => {
  test('the device becomes that child’s', async () => {
    const { parent, addedChild } = await familyWithAddedChild();

    const device = await deviceByCode(parent, addedChild);

    expect((await bodyOf(device.get('/me'))).member).toEqual(addedChild);
  });

  test('a child with an e-mail address is offered a new password', async () => {
    const { server, code } = await childWithCode();

    expect(await bodyOf(signInByCode(server, code))).toEqual({
      token: expect.any(String),
      mayResetPassword: true,
    });
  });

  test('a child without an e-mail address is offered none', async () => {
    const { server, parent, addedChild } = await familyWithAddedChild();

    const grant = await bodyOf(signInByCode(server, await signInCodeFor(parent, addedChild)));

    expect(grant.mayResetPassword).toBe(false);
  });

  test('small letters, spaces and a hyphen are accepted', async () => {
    const { server, code } = await childWithCode();

    const response = await signInByCode(server, ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase());

    expect(response.status).toBe(200);
  });

  test('of two devices that use one code, only one gets in', async () => {
    const { server, code } = await childWithCode();

    const responses = await Promise.all([signInByCode(server, code), signInByCode(server, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test.each([
    [14, 200],
    [15, 404],
  ])('after %i minutes it answers %i', async (minutes, status) => {
    const { server, code } = await childWithCode();

    await server.runFor(minutes * MINUTE);

    expect((await signInByCode(server, code)).status).toBe(status);
  });

  test('the family’s invite code signs nobody in', async () => {
    const { server, parent } = await familyOfTwo();

    expect((await signInByCode(server, parent.family.inviteCode)).status).toBe(404);
  });
});

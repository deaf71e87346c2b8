import { HOUR } from '@duckrow/domain/time/instants';
import {
  familyOfTwenty,
  joinAsNewcomer,
  parentCodeFrom,
  refusedWith,
} from '../../../../test/factories/accounts';
import { columnsHolding } from '../../../../test/factories/stored-data';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';
import { randomCode } from './families.invites';

const WRONG_CODE = refusedWith(404, 'wrong-code');

async function familyWithParentCode(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, code: await parentCodeFrom(family.parent) };
}

test('codes hold no look-alike characters', () => {
  expect(randomCode(5000)).toMatch(/^[2-9A-HJKMNP-Z]{5000}$/);
});

test('both kinds of invite code have six characters', async () => {
  const { parent, code } = await familyWithParentCode();

  expect([parent.family.inviteCode.length, code.length]).toEqual([6, 6]);
});

describe('the family’s code', () => {
  test('it joins a child, whatever role they ask for', async () => {
    const { server, parent } = await familyOfTwo();

    const { member } = await bodyOf(joinAsNewcomer(server, parent.family.inviteCode, { role: 'parent' }));

    expect(member).toMatchObject({ role: 'child', familyId: parent.family.id });
  });

  test('small letters, spaces and hyphens are accepted', async () => {
    const { server, parent } = await familyOfTwo();
    const typed = [...parent.family.inviteCode.toLowerCase()].join(' - ');

    expect((await joinAsNewcomer(server, typed)).status).toBe(201);
  });

  test('a child never receives it', async () => {
    const { parent, child } = await familyOfTwo();

    const received = [child.family, await bodyOf(child.get('/me')), await child.sync()];

    expect(JSON.stringify(received)).not.toContain(parent.family.inviteCode);
  });

  test.each([
    [7 * 24 - 1, 201],
    [7 * 24, 404],
  ])('after %i hours it answers %i', async (hours, status) => {
    const { server, parent } = await familyOfTwo();

    await server.runFor(hours * HOUR);

    expect((await joinAsNewcomer(server, parent.family.inviteCode)).status).toBe(status);
  });

  test('a new one works after the last has run out', async () => {
    const { server, parent } = await familyOfTwo();
    server.jumpTo('2027-02-01T09:00Z');

    const { inviteCode } = await bodyOf(parent.post('/families/invite-code'));

    expect((await joinAsNewcomer(server, inviteCode)).status).toBe(201);
  });

  test('a new one cancels the last', async () => {
    const { server, parent } = await familyOfTwo();

    await parent.post('/families/invite-code');

    expect(await joinAsNewcomer(server, parent.family.inviteCode)).toMatchObject(WRONG_CODE);
  });
});

describe('a parent’s code', () => {
  test('it joins a parent', async () => {
    const { server, parent, code } = await familyWithParentCode();

    const { member } = await bodyOf(joinAsNewcomer(server, code));

    expect(member).toMatchObject({ role: 'parent', familyId: parent.family.id });
  });

  test('of two people who use it, only one gets in', async () => {
    const { server, code } = await familyWithParentCode();

    const responses = await Promise.all([joinAsNewcomer(server, code), joinAsNewcomer(server, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 404]);
  });

  test.each([
    [47, 201],
    [48, 404],
  ])('after %i hours it answers %i', async (hours, status) => {
    const { server, code } = await familyWithParentCode();

    await server.runFor(hours * HOUR);

    expect((await joinAsNewcomer(server, code)).status).toBe(status);
  });

  test('a new one cancels the last', async () => {
    const { server, parent, code } = await familyWithParentCode();

    await parentCodeFrom(parent);

    expect(await joinAsNewcomer(server, code)).toMatchObject(WRONG_CODE);
  });

  test('it is not stored as it is shown', async () => {
    const { server, code } = await familyWithParentCode();

    expect(columnsHolding(server, [code])).toEqual([]);
  });

  test('it is not used up when the family is full', async () => {
    const { server, child, code } = await familyWithParentCode(familyOfTwenty);
    await joinAsNewcomer(server, code);
    await child.delete('/me');

    expect((await joinAsNewcomer(server, code)).status).toBe(201);
  });
});

describe('when someone joins', () => {
  test('a parent is told who, and in which role', async () => {
    const { parent } = await familyOfFour();

    expect(await parent.pushes()).toMatchObject([
      { title: 'Mia joined your family', body: 'They joined as a child.' },
      { title: 'Leo joined your family', body: 'They joined as a child.' },
      { title: 'Dad joined your family', body: 'They joined as a parent.' },
    ]);
  });

  test('neither the children nor the one who joined get a push', async () => {
    const { child, otherParent } = await familyOfFour();

    expect([await child.pushes(), await otherParent.pushes()]).toEqual([[], []]);
  });
});

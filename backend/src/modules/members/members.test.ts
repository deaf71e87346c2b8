import {
  addChild,
  familyOfTwenty,
  familyWithAddedChild,
  joinAsNewcomer,
  refusedWith,
  signIn,
} from '../../../../test/factories/accounts';
import { storedTables } from '../../../../test/factories/stored-data';
import { addTask, sendProof } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

const editMember = (editor, member, edit) => editor.patch(`/members/${member.id}`, edit);

test('the list of members holds nobody’s e-mail address or push token', async () => {
  const { parent, child } = await familyOfTwo();

  const listed = JSON.stringify(await child.list('/members'));

  expect(listed).toContain(parent.id);
  expect(listed).not.toContain(parent.email);
  expect(listed).not.toContain(parent.pushToken);
});

describe('adding a child', () => {
  test('they are a child without an e-mail address, whatever else is sent', async () => {
    const { parent } = await familyOfTwo();

    const added = await bodyOf(addChild(parent, { role: 'parent', points: 99, hasEmail: true }));

    expect(added).toMatchObject({ displayName: 'Ava', role: 'child', points: 0, hasEmail: false });
  });

  test('they start in the parent’s language', async () => {
    const { parent } = await familyOfTwo();
    await editMember(parent, parent, { language: 'hi' });

    expect((await bodyOf(addChild(parent))).language).toBe('hi');
  });

  test('sending it again answers with the same child', async () => {
    const { parent, addedChild } = await familyWithAddedChild();

    expect(await addChild(parent, { id: addedChild.id })).toMatchObject({ status: 200, body: addedChild });
  });

  test('an id that is also an account’s leaves that account alone', async () => {
    const { server, parent, otherParent } = await familyOfFour();

    await addChild(parent, { id: otherParent.member.authUserId });

    expect((await signIn(server, otherParent.email)).status).toBe(200);
  });

  test('a parent can send a photo for them', async () => {
    const { parent, addedChild } = await familyWithAddedChild();
    const task = await bodyOf(addTask(parent, addedChild));

    expect(await bodyOf(sendProof(parent, task))).toMatchObject({
      childId: addedChild.id,
      sentBy: parent.id,
    });
  });
});

describe('the limit of twenty', () => {
  test('a twenty-first member cannot be added', async () => {
    const { parent } = await familyOfTwenty();

    expect(await addChild(parent)).toMatchObject(refusedWith(409, 'member-limit'));
  });

  test('a twenty-first member cannot join', async () => {
    const { server, parent } = await familyOfTwenty();

    const response = await joinAsNewcomer(server, parent.family.inviteCode);

    expect(response).toMatchObject(refusedWith(409, 'member-limit'));
  });

  test('a child who was refused leaves no account behind', async () => {
    const { server, parent } = await familyOfTwenty();

    await addChild(parent);

    expect(storedTables(server).accounts).toHaveLength(20);
  });
});

describe('editing a member', () => {
  test.each([
    ['child', 'child', 200],
    ['parent', 'parent', 200],
    ['parent', 'child', 200],
    ['child', 'sibling', 403],
    ['child', 'parent', 403],
    ['parent', 'otherParent', 403],
  ])('the %s renaming the %s gets %i', async (editor, member, status) => {
    const family = await familyOfFour();

    const response = await editMember(family[editor], family[member], { displayName: 'Duck' });

    expect(response.status).toBe(status);
  });

  test('other phones get the member with only the sent fields changed', async () => {
    const { parent, child } = await familyOfTwo();
    const { cursor } = await parent.sync();

    await editMember(child, child, { displayName: ' ميا 🦆 ' });

    expect((await parent.sync(cursor)).records.members).toEqual([{ ...child.member, displayName: 'ميا 🦆' }]);
  });

  test('role and points cannot be written', async () => {
    const { child } = await familyOfTwo();

    expect(await bodyOf(editMember(child, child, { role: 'parent', points: 99 }))).toEqual(child.member);
  });

  test.each([
    { displayName: '  ' },
    { displayName: 'a'.repeat(31) },
    { avatarColor: 'pink' },
    { language: 'xx' },
  ])('%j is refused', async (edit) => {
    const { child } = await familyOfTwo();

    expect(await editMember(child, child, edit)).toMatchObject(refusedWith(400, 'invalid'));
  });
});

describe('notification switches', () => {
  test('a topic that is switched off sends no push', async () => {
    const { parent, child } = await familyOfTwo();
    await editMember(child, child, { mutedTopics: ['tasks'] });

    await bodyOf(addTask(parent, child));

    expect(await child.pushes()).toEqual([]);
  });

  test('a parent cannot set a child’s', async () => {
    const { parent, child } = await familyOfTwo();

    expect((await editMember(parent, child, { mutedTopics: [] })).status).toBe(403);
  });

  test('a parent can choose to hear the children’s notifications', async () => {
    const { parent } = await familyOfTwo();

    expect((await bodyOf(editMember(parent, parent, { hearsChildren: true }))).hearsChildren).toBe(true);
  });

  test('a child cannot choose to hear the other children’s', async () => {
    const { child } = await familyOfTwo();

    expect((await editMember(child, child, { hearsChildren: true })).status).toBe(403);
  });
});

import { DAY } from '@duckrow/domain/time/instants';
import { expect, test } from '../browser/fixtures';
import { addBook } from '../factories/records';
import { bodyOf, callerWith, joinAsChild, joinAsParent, PASSWORD } from '../server/people';

async function createAccount(phone) {
  await phone.openTab('Create account');
  await phone.fill({ 'E-mail': 'sam@example.com', Password: PASSWORD });
  await phone.tap('Create account');
}

async function joinWith(phone, code, name) {
  await createAccount(phone);
  await phone.openTab('Join');
  await phone.fill({ 'Invite code': code, 'Your name': name });
  await phone.tap('Join family');
}

async function signInWithCode(phone, code) {
  await phone.tap('I have a sign-in code');
  await phone.fill({ 'Sign-in code': code });
  await phone.tap('Sign in');
}

/** Found by its label, which spells it out. */
function shownCode(phone) {
  return phone.page.getByRole('img', { name: /^(\w, )+\w$/ });
}

async function openMember(phone, name) {
  await phone.openTab('Family');
  await phone.row(new RegExp(`${name}(Parent|Child)`)).click();
}

async function openSettings(phone) {
  await phone.openTab('Family');
  await phone.tap('Settings');
}

async function openSetting(phone, title) {
  await openSettings(phone);
  await phone.row(title).click();
}

test('check 1: a new family has an empty Home with prompts, and its invite code under Family', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await createAccount(phone);
  await phone.fill({ 'Family name': 'The Parkers', 'Your name': 'Mum' });
  await phone.tap('Create family');

  await expect(phone.text('Let’s get your ducks in a row')).toBeVisible();
  await expect(phone.row('Add your children')).toBeVisible();
  await phone.openTab('Family');
  await expect(shownCode(phone)).toHaveText(/^[A-Z2-9]{6}$/);
});

test('check 12: a child’s “Delete my data” takes their records and photos from everyone', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const sibling = await joinAsChild(parent, 'Leo');
  await bodyOf(addBook(child, child));
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await mum.openTab('Records');
  await expect(mum.text('The Secret Garden')).toBeVisible();

  await openSetting(mia, 'Delete my data');
  await mia.tap('Delete my data');
  await mia.tap('Delete for good');

  await expect(mia.button('Sign in')).toBeVisible();
  await expect(mum.text('The Secret Garden')).toBeHidden();
  expect(await sibling.list('/books')).toEqual([]);
  await expect.poll(server.storedFiles).toEqual([]);
});

test('a child joins with the invite code typed sloppily', async ({ parent, openPhone }) => {
  const [mum, leo] = await Promise.all([openPhone(parent), openPhone()]);
  await mum.openTab('Family');
  const code = (await shownCode(mum).innerText()).toLowerCase();

  await joinWith(leo, ` ${code.slice(0, 3)} - ${code.slice(3)} `, 'Leo');

  await expect(leo.text('Hi, Leo!')).toBeVisible();
  await expect(mum.row('Leo')).toContainText('Child');
});

test('a second parent joins with a parent’s invite', async ({ parent, openPhone }) => {
  const [mum, dad] = await Promise.all([openPhone(parent), openPhone()]);
  await mum.openTab('Family');
  await mum.tap('Invite a parent');
  await mum.text(/It works once/).waitFor();

  await joinWith(dad, await shownCode(mum).innerText(), 'Dad');

  await dad.openTab('Family');
  await expect(dad.row('Dad')).toContainText('Parent · You');
});

test('a child without an e-mail is added, and signs in by code', async ({ parent, openPhone }) => {
  const [mum, ava] = await Promise.all([openPhone(parent), openPhone()]);
  await mum.openTab('Family');
  await mum.tap('Add a child');
  await mum.fill({ Name: 'Ava' });
  await mum.tap('Add child');
  await openMember(mum, 'Ava');
  await mum.row('Sign-in code').click();

  await signInWithCode(ava, await shownCode(mum).innerText());

  await expect(ava.text('Hi, Ava!')).toBeVisible();
});

test('an invite code that has run out is replaced by a new one', async ({ server, parent, openPhone }) => {
  await server.runFor(8 * DAY);
  const mum = await openPhone(parent);
  await mum.openTab('Family');
  await expect(mum.text('This code has run out.')).toBeVisible();

  await mum.tap('Get a new code');

  await expect(mum.text('Works until: 22 January 09:00')).toBeVisible();
});

test('signing out a child’s devices sends their phone back to Welcome', async ({
  parent,
  child,
  openPhone,
}) => {
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await openMember(mum, 'Mia');

  await mum.row('Sign out their devices').click();
  await mum.tap('Sign out');

  await expect(mia.button('Sign in')).toBeVisible();
});

test('a parent removes one who has only just joined', async ({ server, parent, openPhone }) => {
  await server.runFor(DAY);
  await joinAsParent(parent);
  const mum = await openPhone(parent);
  await openMember(mum, 'Dad');

  await mum.tap('Remove from the family');
  await mum.tap('Remove');

  await expect(mum.row('Mum')).toBeVisible();
  await expect(mum.row('Dad')).toBeHidden();
});

test('a time zone is found by a city that is not in its name', async ({ parent, openPhone }) => {
  const mum = await openPhone(parent);
  await openSetting(mum, 'Time zone');

  await mum.field('Search by city or country, in English').pressSequentially('mumb');
  await mum.row('Kolkata').click();
  await mum.tap('Change time zone');

  await expect.poll(() => parent.list('/me')).toMatchObject({ family: { timezone: 'Asia/Kolkata' } });
});

test('a notification that is switched off is muted on the server too', async ({ child, openPhone }) => {
  const mia = await openPhone(child);
  await openSettings(mia);

  await mia.page.getByRole('switch', { name: 'School bag' }).click();

  await expect.poll(() => child.list('/me')).toMatchObject({ member: { mutedTopics: ['bag'] } });
});

test('after signing in by code, a new password needs no old one', async ({
  server,
  parent,
  child,
  openPhone,
}) => {
  const { code } = await bodyOf(parent.post(`/members/${child.id}/sign-in-code`));
  const mia = await openPhone();
  await signInWithCode(mia, code);
  await openSetting(mia, 'Change password');

  await mia.fill({ 'New password': 'a new secret' });
  await mia.tap('Save');

  await expect(mia.row('Delete my data')).toBeVisible();
  const signIn = await callerWith(server).post('/auth/login', {
    email: child.email,
    password: 'a new secret',
  });
  expect(signIn.status).toBe(200);
});

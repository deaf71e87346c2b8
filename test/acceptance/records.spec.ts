import { expect, test } from '../browser/fixtures';
import { addChild } from '../factories/accounts';
import { addAchievement, addBook, waitingSubmissions } from '../factories/records';
import { decline } from '../factories/tasks';
import { bodyOf, joinAsChild } from '../server/people';

async function saveBook(phone, title) {
  await phone.openTab('Records');
  await phone.tap('Add book');
  await phone.givePhoto('Camera');
  await phone.button('Retake').waitFor();
  await phone.fill({ Title: title });
  await phone.tap('Save book');
}

async function openAchievements(phone) {
  await phone.openTab('Records');
  await phone.openTab('Achievements');
}

async function addDeclinedAchievement(parent, child) {
  await bodyOf(addAchievement(child, child));
  const [submission] = await waitingSubmissions(parent);
  await bodyOf(decline(parent, submission, { comment: 'Show the badge too' }));
}

test('check 9: a book added in airplane mode waits with a badge, and uploads after reconnecting', async ({
  parent,
  child,
  openPhone,
}) => {
  const mia = await openPhone(child);
  await mia.goOffline();

  await saveBook(mia, 'Matilda');
  await expect(mia.row('Matilda')).toContainText('Waiting to upload');
  expect(await parent.list('/books')).toEqual([]);

  await mia.goOnline();
  await expect(mia.row('Matilda')).not.toContainText('Waiting to upload');
  const [book] = await parent.list('/books');
  expect(await parent.get(`/media/${book.coverPath}`)).toMatchObject({ status: 200, type: 'image/jpeg' });
});

test('an achievement reaches a sibling’s grid through the approval queue', async ({
  parent,
  child,
  openPhone,
}) => {
  const sibling = await joinAsChild(parent, 'Leo');
  const [mum, mia, leo] = await Promise.all([openPhone(parent), openPhone(child), openPhone(sibling)]);
  await Promise.all([openAchievements(mia), openAchievements(leo)]);

  await mia.tap('Add achievement');
  await mia.givePhoto('Camera');
  await mia.button('Retake').waitFor();
  await mia.fill({ Title: 'Grade 1 piano' });
  await mia.tap('Send for approval');
  await expect(mia.row('Grade 1 piano')).toContainText('Pending');

  await mum.tap('Approval queue');
  await mum.row('Grade 1 piano').click();
  await expect(leo.text('0 achievements')).toBeVisible();
  await mum.tap('Approve');

  await expect(leo.row('Grade 1 piano')).toContainText('Approved');
  await leo.row('Grade 1 piano').click();
  await expect(leo.button('Open the photo: Grade 1 piano')).toBeVisible();
});

test('a declined achievement shows its child the parent’s comment', async ({ parent, child, openPhone }) => {
  await addDeclinedAchievement(parent, child);
  const mia = await openPhone(child);
  await openAchievements(mia);

  await mia.row('Swam 25 metres').click();

  await expect(mia.text(/“Show the badge too”/)).toBeVisible();
});

test('editing a declined achievement sends it back for approval', async ({ parent, child, openPhone }) => {
  await addDeclinedAchievement(parent, child);
  const mia = await openPhone(child);
  await openAchievements(mia);
  await mia.row('Swam 25 metres').click();

  await mia.tap('Edit achievement');
  await mia.fill({ 'Description (optional)': 'The badge is on my towel' });
  await mia.tap('Send for approval');

  await expect.poll(() => waitingSubmissions(parent)).toMatchObject([{ tryNumber: 2 }]);
});

test('a book that a parent adds for a child without an e-mail says who added it', async ({
  parent,
  openPhone,
}) => {
  await bodyOf(addChild(parent));
  const mum = await openPhone(parent);
  await saveBook(mum, 'Matilda');

  await mum.row('Matilda').click();

  await expect(mum.text('Added by Mum')).toBeVisible();
});

test('only its creator is offered a way to change a book', async ({ parent, child, openPhone }) => {
  await addBook(child, child);
  const mum = await openPhone(parent);
  await mum.openTab('Records');

  await mum.row('The Secret Garden').click();

  await expect(mum.text('Frances Hodgson Burnett')).toBeVisible();
  await expect(mum.button('More')).toBeHidden();
});

test('a deleted book leaves the grid', async ({ child, openPhone }) => {
  await addBook(child, child);
  const mia = await openPhone(child);
  await mia.openTab('Records');
  await mia.row('The Secret Garden').click();

  await mia.tap('More');
  await mia.tap('Delete');
  await mia.text('Its cover photo will be deleted too.').waitFor();
  await mia.tap('Delete');

  await expect(mia.text('0 books')).toBeVisible();
});

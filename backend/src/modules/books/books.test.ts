import { familyWithAddedChild } from '../../../../test/factories/accounts';
import { addBook, childWithBook } from '../../../../test/factories/records';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

test('a sibling sees a book', async () => {
  const { sibling, book } = await childWithBook();

  expect(await sibling.list('/books')).toEqual([book]);
});

test('a sibling sees its cover', async () => {
  const { sibling, book } = await childWithBook();

  expect((await sibling.get(`/media/${book.coverPath}`)).status).toBe(200);
});

test('a blank author is stored as none', async () => {
  const { child } = await familyOfTwo();

  const book = await bodyOf(addBook(child, child, { author: '  ' }));

  expect(book.author).toBeNull();
});

test('a cover that was never uploaded is refused', async () => {
  const { child } = await familyOfTwo();

  const response = await addBook(child, child, { coverPath: 'nothing.jpg' });

  expect(response.body.error.code).toBe('media-missing');
});

test('a parent cannot add a book for a child who has their own e-mail', async () => {
  const { parent, child } = await familyOfTwo();

  expect((await addBook(parent, child)).status).toBe(403);
});

test('a book that a parent adds for a child without an e-mail shows who added it', async () => {
  const { parent, addedChild } = await familyWithAddedChild();

  const book = await bodyOf(addBook(parent, addedChild));

  expect(book).toMatchObject({ childId: addedChild.id, createdBy: parent.id });
});

test('a book stays without their name when the parent who added it leaves', async () => {
  const { parent, otherParent, addedChild } = await familyWithAddedChild(familyOfFour);
  const book = await bodyOf(addBook(parent, addedChild));
  const { cursor } = await otherParent.sync();

  await bodyOf(parent.delete('/me'));

  expect((await otherParent.sync(cursor)).records.books).toEqual([{ ...book, createdBy: null }]);
});

test('a parent cannot edit a book that the child added', async () => {
  const { parent, book } = await childWithBook();

  expect((await parent.patch(`/books/${book.id}`, { title: 'Heidi' })).status).toBe(403);
});

test('an edit that names the same cover keeps it', async () => {
  const { child, book } = await childWithBook();

  await bodyOf(child.patch(`/books/${book.id}`, { title: 'Heidi', coverPath: book.coverPath }));

  expect((await child.get(`/media/${book.coverPath}`)).status).toBe(200);
});

test('a new cover deletes the old one', async () => {
  const { server, child, book } = await childWithBook();
  const coverPath = await child.uploadPhoto();

  await child.patch(`/books/${book.id}`, { coverPath });

  expect(server.storedFiles().sort()).toEqual([coverPath, `thumb-${coverPath}`]);
});

test('a refused new cover leaves the old one', async () => {
  const { child, book } = await childWithBook();

  await child.patch(`/books/${book.id}`, { coverPath: 'nothing.jpg' });

  expect((await child.get(`/media/${book.coverPath}`)).status).toBe(200);
});

test('deleting a book deletes its cover', async () => {
  const { server, child, book } = await childWithBook();

  await child.delete(`/books/${book.id}`);

  expect(server.storedFiles()).toEqual([]);
});

test('a cover goes when its child leaves', async () => {
  const { server, child } = await childWithBook();

  await bodyOf(child.delete('/me'));

  expect(server.storedFiles()).toEqual([]);
});

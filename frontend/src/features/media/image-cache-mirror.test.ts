import { parentsPhone } from '../../../../test/factories/queued-writes';
import { addBook, childWithBook } from '../../../../test/factories/records';
import { bodyOf } from '../../../../test/server/people';

async function clearsAfter(phone, request) {
  const before = phone.services.files.imageCacheClears;
  await bodyOf(request);
  await phone.client.catchUp();
  return phone.services.files.imageCacheClears - before;
}

test('a photo deleted on another phone leaves this one’s image cache', async () => {
  const { phone, child, book } = await parentsPhone(childWithBook);

  expect(await clearsAfter(phone, child.delete(`/books/${book.id}`))).toBe(1);
});

test('a new photo leaves the image cache alone', async () => {
  const { phone, child } = await parentsPhone(childWithBook);

  expect(await clearsAfter(phone, addBook(child, child))).toBe(0);
});

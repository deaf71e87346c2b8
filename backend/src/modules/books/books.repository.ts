import type { Book } from '@duckrow/domain/books';
import type { FamilyScope } from '../../context';
import { deleteFrom, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { RecordSource } from '../sync/sync.source';
import { books } from './books.table';

export const listBooksOfChild = selectAllBy(books, books.childId);
export const listBooksCreatedBy = selectAllBy(books, books.createdBy);
const selectByFamily = selectAllBy(books, books.familyId);
const upsertBook = upsertInto(books);
const deleteById = deleteFrom(books);

export const bookSource: RecordSource<Book> = {
  collection: 'books',
  find: selectOneBy(books, books.id),
  listCurrent: ({ db, family }) => selectByFamily(db, family.id),
  audienceOf: () => 'everyone',
};

export function saveBook(scope: FamilyScope, book: Book): Book {
  upsertBook(scope.db, book);
  logChange(scope, bookSource, book);
  return book;
}

export function deleteBookRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'books', id);
}

import { applyBookEdit, buildBook, type BookEdit, type NewBook } from '@duckrow/domain/books';
import { findRecord } from '../../../store/records';
import type { Edit, WriteKinds } from '../write-kind';

export interface BookWrites {
  createBook: NewBook;
  editBook: Edit<BookEdit>;
}

export const bookWrites: WriteKinds<BookWrites> = {
  createBook: {
    label: 'books.new',
    creates: 'books',
    request: (book) => ({ method: 'POST', url: '/books', data: book }),
    show: (draft, book, origin) => draft.put('books', buildBook(book, origin)),
    words: (book) => [book.title, book.author],
  },
  editBook: {
    label: 'books.unsentEdit',
    request: ({ id, changes }) => ({ method: 'PATCH', url: `/books/${id}`, data: changes }),
    show: (draft, { id, changes }) => draft.change('books', id, (book) => applyBookEdit(book, changes)),
    words: ({ id, changes }, records) => [
      changes.title ?? findRecord(records, 'books', id)?.title,
      changes.author,
    ],
  },
};

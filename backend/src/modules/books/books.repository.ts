import type { Book } from '@duckrow/domain/books';
import type { RecordSource } from '../sync/sync.source';

export const bookSource: RecordSource<Book> = {
  collection: 'books',
  find: () => undefined,
  listCurrent: () => [],
  audienceOf: () => [],
};

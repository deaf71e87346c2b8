import { applyBookEdit, buildBook, type Book, type BookEdit, type NewBook } from '@duckrow/domain/books';
import { mayChangeRecord } from '@duckrow/domain/creators';
import type { FamilyContext, FamilyScope } from '../../context';
import { NoRightError } from '../../errors';
import { attachMedia, releaseMedia } from '../media/media.service';
import { requireActingFor } from '../members/members.guards';
import { requireVisible } from '../sync/sync.source';
import {
  bookSource,
  deleteBookRow,
  listBooksCreatedBy,
  listBooksOfChild,
  saveBook,
} from './books.repository';

function attachCover(context: FamilyContext, { id, coverPath }: Book): void {
  attachMedia(context, coverPath, 'photo', { collection: 'books', recordId: id });
}

export function createBook(context: FamilyContext, input: NewBook): Book {
  requireActingFor(context, input.childId);
  const book = buildBook(input, context);
  attachCover(context, book);
  return saveBook(context, book);
}

function requireOwnBook(context: FamilyContext, id: string): Book {
  const book = requireVisible(context, bookSource, id);
  if (!mayChangeRecord(context.member, book)) throw new NoRightError();
  return book;
}

export function editBook(context: FamilyContext, id: string, edit: BookEdit): Book {
  const book = requireOwnBook(context, id);
  const edited = applyBookEdit(book, edit);
  if (edited.coverPath !== book.coverPath) {
    releaseMedia(context, id);
    attachCover(context, edited);
  }
  return saveBook(context, edited);
}

function deleteWithCover(scope: FamilyScope, { id }: Book): void {
  releaseMedia(scope, id);
  deleteBookRow(scope, id);
}

export function deleteBook(context: FamilyContext, id: string): void {
  deleteWithCover(context, requireOwnBook(context, id));
}

export function forgetMemberInBooks(scope: FamilyScope, memberId: string): void {
  for (const own of listBooksOfChild(scope.db, memberId)) deleteWithCover(scope, own);
  for (const added of listBooksCreatedBy(scope.db, memberId)) saveBook(scope, { ...added, createdBy: null });
}

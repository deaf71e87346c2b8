import { z } from 'zod';
import type { CreatedRecord } from './creators';
import { blankableText, dateField, idField, MAX_TITLE_LENGTH, mediaPathField, titleField } from './fields';
import type { Origin } from './records';
import type { PlainDate } from './time/dates';

export interface Book extends CreatedRecord {
  title: string;
  author: string | null;
  coverPath: string;
  finishedOn: PlainDate;
}

const bookDetailsSchema = z.object({
  title: titleField,
  author: blankableText(MAX_TITLE_LENGTH).optional(),
  coverPath: mediaPathField,
  finishedOn: dateField,
});

export const newBookSchema = bookDetailsSchema.extend({ id: idField, childId: idField });
export const bookEditSchema = bookDetailsSchema.partial();

export type NewBook = z.output<typeof newBookSchema>;
export type BookEdit = z.output<typeof bookEditSchema>;

export function buildBook(input: NewBook, origin: Origin): Book {
  return { ...input, familyId: origin.family.id, author: input.author ?? null, createdBy: origin.member.id };
}

export function applyBookEdit(book: Book, edit: BookEdit): Book {
  return { ...book, ...edit };
}

import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { familyColumn } from '../families/families.table';
import { actorColumn, ownerColumn } from '../members/members.table';

export const books = sqliteTable(
  'books',
  {
    id: text().primaryKey(),
    familyId: familyColumn(),
    childId: ownerColumn(),
    title: text().notNull(),
    author: text(),
    coverPath: text().notNull(),
    finishedOn: text().notNull(),
    createdBy: actorColumn(),
  },
  (table) => [
    index('books_by_family').on(table.familyId),
    index('books_by_child').on(table.childId),
    index('books_by_creator').on(table.createdBy),
  ],
);

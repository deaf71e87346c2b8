import type { FamilyRecord } from './records';

export const bookErrors = {};

export type Book = FamilyRecord;

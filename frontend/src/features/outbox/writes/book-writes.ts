import type { WriteKinds } from '../write-kind';

export interface BookWrites {}

export const bookWrites: WriteKinds<BookWrites> = {};

import { plainForm } from '@duckrow/domain/typed-text';

const ACCENTS = /[\u0300-\u036f]/g;
const SPACES_AND_MARKS = /[\s_/.,'‘’-]/g;

/** A name without what people type differently: letter case, accents, spaces and punctuation. */
export function looseForm(text: string): string {
  return plainForm(text).toLowerCase().normalize('NFD').replace(ACCENTS, '').replace(SPACES_AND_MARKS, '');
}

export function isSameName(typed: string, name: string): boolean {
  return typed.trim() !== '' && looseForm(typed) === looseForm(name);
}

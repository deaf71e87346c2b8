import type { CollectionName, Origin } from '@duckrow/domain/records';
import type { ParseKeys } from 'i18next';
import type { Draft, Records } from '../../store/records';

interface WriteRequest {
  method: 'POST' | 'PUT' | 'PATCH';
  url: string;
  data: Record<string, unknown>;
}

/** One kind of write that can wait in the outbox. Its input is stored, so a later release must still take it. */
export interface WriteKind<Input> {
  /** What the list of unsent writes calls it. */
  label: ParseKeys;
  /** For a write that makes the record `input.id`: the collection that the record will arrive in. */
  creates?: CollectionName;
  request: (input: Input) => WriteRequest;
  /** Makes the records look as they will once the server has the write. */
  show: (draft: Draft, input: Input, origin: Origin) => void;
  /** The user's words in the write, which stay on screen if it is refused. */
  words: (input: Input, records: Records) => (string | null | undefined)[];
}

export type WriteKinds<Inputs> = { [Name in keyof Inputs]: WriteKind<Inputs[Name]> };

/** An edit carries only the fields that the user changed. */
export interface Edit<Changes> {
  id: string;
  changes: Changes;
}

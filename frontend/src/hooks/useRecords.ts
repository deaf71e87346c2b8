import { sortBy } from '@duckrow/domain/lists';
import type { Member } from '@duckrow/domain/members';
import type { CollectionName, RecordTypes } from '@duckrow/domain/records';
import { useMemo } from 'react';
import { findRecord } from '../store/records';
import { useAppState } from './useAppState';

/** Every record of a collection that this member may see, unsent ones included, in no particular order. */
export function useRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
  const collection = useAppState((state) => state.records[name]);
  return useMemo(() => Array.from(collection?.values() ?? []), [collection]);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useAppState((state) => findRecord(state.records, name, id));
}

/** The family in the order that they joined. */
export function useMembers(): Member[] {
  const members = useRecords('members');
  return useMemo(() => sortBy(members, (member) => member.joinedAt + member.displayName), [members]);
}

export function useChildren(): Member[] {
  const members = useMembers();
  return useMemo(() => members.filter((member) => member.role === 'child'), [members]);
}

/** Whether a write that makes or changes this record is still waiting in the outbox. */
export function useIsWaiting(id: string | undefined): boolean {
  return useAppState((state) =>
    state.outbox.some((write) => write.state === 'waiting' && write.input.id === id),
  );
}

/** The child whom a new record is for without asking, in a family that has just one. */
export function useOnlyChildId(): string | undefined {
  const children = useChildren();
  return children.length === 1 ? children[0]?.id : undefined;
}

import { useState } from 'react';
import { useRecord } from './useRecords';

/** The id of the child that a list is narrowed to. Null for none, also once that child has left the family. */
export function useChosenChild(initialId?: string): [string | null, (id: string | null) => void] {
  const [chosenId, choose] = useState(initialId ?? null);
  return [useRecord('members', chosenId)?.id ?? null, choose];
}

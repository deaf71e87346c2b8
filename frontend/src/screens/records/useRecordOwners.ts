import { mayActFor, type Member } from '@duckrow/domain/members';
import { useChildren } from '../../hooks/useRecords';
import { useMe } from '../../providers/membership-context';

/** The children for whom this member may add a book or an achievement. */
export function useRecordOwners(): Member[] {
  const me = useMe();
  return useChildren().filter((child) => mayActFor(me, child));
}

/** Whose a new record is without asking, or '' if the form has to ask. */
export function useDefaultOwnerId(): string {
  const [first, second] = useRecordOwners();
  return first && !second ? first.id : '';
}

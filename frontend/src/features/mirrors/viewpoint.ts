import type { Member } from '@duckrow/domain/members';
import type { Instant } from '@duckrow/domain/time/instants';
import type { TFunction } from 'i18next';
import { Failure } from '../../api/failure';
import { findRecord, type Records } from '../../store/records';
import { selectFamily, selectMe } from '../../store/store';
import type { Client } from '../client';

/** The family's records as one member reads them at one moment, which is all that a mirror plans from. */
export interface Viewpoint {
  records: Records;
  me: Member;
  zone: string;
  now: Instant;
  t: TFunction;
  uses24HourClock: boolean;
}

export function viewpointOf({ store, services, i18n }: Client): Viewpoint {
  const state = store.getState();
  const me = selectMe(state);
  const family = selectFamily(state);
  if (!me || !family) throw new Failure('signed-out');
  return {
    records: state.records,
    me,
    zone: family.timezone,
    now: services.clock.now(),
    t: i18n.getFixedT(me.language),
    uses24HourClock: services.system.uses24HourClock(),
  };
}

/** The name to put on an item, which is none on the member's own and on the whole family's. */
export function nameIfOther(memberId: string | null, { records, me }: Viewpoint): string | undefined {
  return memberId === me.id ? undefined : findRecord(records, 'members', memberId)?.displayName;
}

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

/** Puts the member's name on a title that is somebody else's. */
export function titleFor(memberId: string | null, title: string, { records, me, t }: Viewpoint): string {
  const other = memberId === me.id ? undefined : findRecord(records, 'members', memberId);
  return other ? t('alerts.named', { name: other.displayName, title }) : title;
}

import { randomUUID } from 'node:crypto';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { addTime, MINUTE, type Instant } from '@duckrow/domain/time/instants';
import type { Person } from '../household';
import type { Timeline } from '../timeline';

export const TIME_TO_REVIEW = 35 * MINUTE;

export interface Try {
  sentAt: Instant;
  scene: string;
  /** Without one, the photo is still waiting. */
  review?: { by: Person; action: 'approve' | 'decline'; comment?: string };
}

type Subject = { kind: 'task'; itemId: string } | { kind: 'job'; itemId: string; weekOf: PlainDate };

export function planTry(
  timeline: Timeline,
  { phone }: Person,
  subject: Subject,
  { sentAt, scene, review }: Try,
): void {
  const id = randomUUID();
  timeline.at(sentAt, async () =>
    phone.post('/submissions', {
      ...subject,
      id,
      takenAt: sentAt,
      photoPath: await phone.uploadPhotoOf(scene),
    }),
  );
  if (!review) return;
  timeline.at(addTime(sentAt, TIME_TO_REVIEW), () =>
    review.by.phone.post(`/submissions/${id}/${review.action}`, { comment: review.comment }),
  );
}

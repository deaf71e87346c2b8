import { addTime, HOUR, SECOND, timeBetween, type Instant } from '@duckrow/domain/time/instants';
import type { LocalNotification } from '../../services/local-notifications';
import type { Services } from '../../services/services';
import type { NotificationPlan } from './notification-plan';

// A phone drops or refuses a time that passes while it is being scheduled.
const SHORTEST_NOTICE = 5 * SECOND;

// Without leave for exact alarms Android rings up to an hour late, and later still while it dozes.
const LONGEST_DELAY = 2 * HOUR;

/** The id names the item. A link read back from the phone has lost its nulls. */
function isSame(planned: LocalNotification, scheduled: LocalNotification | undefined): boolean {
  return (
    planned.fireAt === scheduled?.fireAt &&
    planned.title === scheduled.title &&
    planned.body === scheduled.body &&
    (planned.link?.weekOf ?? null) === (scheduled.link?.weekOf ?? null)
  );
}

function isJustOverdue({ fireAt }: LocalNotification, now: Instant): boolean {
  return fireAt <= now && timeBetween(fireAt, now) < LONGEST_DELAY;
}

function succeeds(step: Promise<void>): Promise<boolean> {
  return step.then(
    () => true,
    () => false,
  );
}

/**
 * Makes the phone's schedule match the plan, and resolves to the instant up to which it really does.
 * `rearmsAll` is for a phone that may have lost its alarms: after a force-stop, Android still lists them.
 */
export async function applyPlan(
  services: Services,
  plan: NotificationPlan,
  rearmsAll: boolean,
): Promise<Instant> {
  const { notifications, clock } = services;
  const scheduled = await notifications.listScheduled();
  const now = clock.now();

  // Cancelling comes first, so that the phone never holds more than it has room for.
  const plannedIds = new Set(plan.notifications.map(({ id }) => id));
  const unwanted = scheduled.filter((entry) => !plannedIds.has(entry.id) && !isJustOverdue(entry, now));
  await Promise.allSettled(unwanted.map(({ id }) => notifications.cancel(id)));

  const scheduledById = new Map(scheduled.map((entry) => [entry.id, entry]));
  let firstMissing: LocalNotification | undefined;
  for (const planned of plan.notifications) {
    let isScheduled = isSame(planned, scheduledById.get(planned.id));
    const isTooSoon = timeBetween(now, planned.fireAt) < SHORTEST_NOTICE;
    if ((rearmsAll || !isScheduled) && !isTooSoon)
      isScheduled = await succeeds(notifications.schedule(planned));
    if (!isScheduled) firstMissing ??= planned;
  }
  return firstMissing && firstMissing.fireAt <= plan.until
    ? addTime(firstMissing.fireAt, -SECOND)
    : plan.until;
}

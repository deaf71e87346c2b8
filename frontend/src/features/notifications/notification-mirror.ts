import { toInstant } from '@duckrow/domain/time/instants';
import type { Client } from '../client';
import type { Mirror } from '../mirrors/mirror';
import { viewpointOf } from '../mirrors/viewpoint';
import { applyPlan } from './apply-plan';
import { planNotifications } from './notification-plan';
import { ScheduleReporter } from './schedule-reporter';

const BEFORE_ANY_WARNING = toInstant(0);

export function createNotificationMirror(client: Client): Mirror {
  const { services, store } = client;
  const { notifications } = services;
  const reporter = new ScheduleReporter(client.api);

  async function update(isReopening: boolean): Promise<void> {
    // Read together with the records, so that the report names the cursor that was planned from.
    const { cursor, confirmed } = store.getState();
    const viewpoint = viewpointOf(client);
    const plan = planNotifications(viewpoint, notifications.capacity);
    const scheduledUntil = await applyPlan(services, plan, isReopening);

    // The server pushes warnings to children only.
    const { role, mutedTopics } = viewpoint.me;
    if (role !== 'child' || !cursor || store.getState().isOffline) return;
    const ringsWarnings = !mutedTopics.includes('jobs') && (await notifications.isAllowed());
    await reporter.report({
      cursor,
      until: ringsWarnings ? scheduledUntil : BEFORE_ANY_WARNING,
      jobs: confirmed.jobs,
      warningTimes: plan.notifications.filter(({ link }) => link?.kind === 'job').map(({ fireAt }) => fireAt),
    });
  }

  function clear(): Promise<void> {
    reporter.forget();
    return notifications.clear();
  }

  return { update, clear };
}

import type { Reminder } from '@duckrow/domain/reminders';
import type { ReactNode } from 'react';
import { IconWell } from '../../components/design/IconWell';

export function ReminderWell({ reminder: { kind, active } }: { reminder: Reminder }): ReactNode {
  return <IconWell icon={kind === 'voice' ? 'mic' : 'notifications'} tone={active ? 'purple' : 'plain'} />;
}

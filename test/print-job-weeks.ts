import { weekAt } from '@duckrow/domain/jobs/mondays';
import { listWeeks } from '@duckrow/domain/jobs/rota';
import { sharedRota, THIS_WEEK, withEdit } from './factories/rotas';

// Prints a year of a shared job in several families' zones, for a test that runs this in several zones of its own.
const weeks = ['Europe/London', 'America/Santiago', 'Pacific/Auckland'].flatMap((zone) => {
  const rota = withEdit(sharedRota({ zone, weekday: 7, dueTime: '01:30' }), { pausedUntil: '2027-02-14' });
  return listWeeks(rota, THIS_WEEK, '2027-12-27').map((week) => ({
    ...week,
    warnedIn: weekAt(week.warnAt, zone),
  }));
});

console.log(JSON.stringify({ processZone: Intl.DateTimeFormat().resolvedOptions().timeZone, weeks }));

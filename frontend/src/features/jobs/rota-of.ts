import { buildRota, type Rota } from '@duckrow/domain/jobs/rota';
import { listRecords, type Records } from '../../store/records';

export function rotaOf(records: Records, zone: string, viewer?: Rota['viewer']): Rota {
  return buildRota(listRecords(records, 'jobs'), listRecords(records, 'jobWeeks'), zone, viewer);
}

import type { Client } from '../client';
import type { Mirror } from '../mirrors/mirror';

export function createCalendarMirror(_client: Client): Mirror {
  return { update: async () => {}, clear: async () => {} };
}

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { SECOND } from '@duckrow/domain/time/instants';
import type { Settings } from './config/settings';

// Longer than a proxy keeps an idle connection, so that it never reuses one that is just being closed.
const KEEP_ALIVE_TIME = 130 * SECOND;

export async function listen(app: RequestListener, { HOST, PORT }: Settings): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIME }, app).listen(PORT, HOST);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const fault = code === 'EADDRINUSE' ? 'is in use by another program' : `cannot be opened (${code})`;
    throw new Error(`Port ${PORT} on ${HOST} ${fault}. Check HOST and PORT.`);
  });
  return server;
}

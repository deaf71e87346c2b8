import { once } from 'node:events';
import type { Server } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@duckrow/domain/time/instants';
import type { Runtime } from './runtime';

// The app gives up on a call after this long, so there is no use in waiting longer.
const MAX_DRAIN_TIME = 15 * SECOND;

/** The listeners stay on: under npm one Ctrl-C arrives twice, and the second must not cut the drain short. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function finishWork(server: Server, runtime: Runtime): Promise<void> {
  server.close();
  runtime.waitingSyncs.close();
  // `close` ends only the connections that are idle at that moment.
  const idleCloser = setInterval(() => server.closeIdleConnections(), 50);
  await once(server, 'close');
  clearInterval(idleCloser);
  await runtime.pushDispatcher.sendDue();
}

/** Takes no more connections, and lets the requests and pushes that are under way finish. */
export async function drain(server: Server, runtime: Runtime): Promise<void> {
  await Promise.race([finishWork(server, runtime), setTimeout(MAX_DRAIN_TIME)]);
}

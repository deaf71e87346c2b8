import type { Clock } from '@duckrow/domain/time/instants';
import type { Logger } from 'pino';
import type { Settings } from './config/settings';
import type { Db } from './db/connection';
import type { MediaFolder } from './modules/media/media.folder';
import { PushDispatcher } from './modules/push/push.dispatcher';
import type { PushSender } from './modules/push/push.sender';
import { WaitingSyncs } from './modules/sync/sync.waiting';

/** What an entry point hands to the server. */
export interface Dependencies {
  db: Db;
  mediaFolder: MediaFolder;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
  settings: Settings;
}

/** What the routes and the scheduled work of one running server share. */
export interface Runtime extends Dependencies {
  waitingSyncs: WaitingSyncs;
  pushDispatcher: PushDispatcher;
}

export function createRuntime(dependencies: Dependencies): Runtime {
  return {
    ...dependencies,
    waitingSyncs: new WaitingSyncs(),
    pushDispatcher: new PushDispatcher(dependencies),
  };
}

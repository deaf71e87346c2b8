import type { PushMessage } from '@duckrow/backend/modules/push/push.sender';
import cors from 'cors';
import express, { type Express } from 'express';
import type { RecordingPushSender } from './recording-push-sender';

const PAGES_ON_THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real API with what a browser needs beside it: CORS, and somewhere to collect its pushes. */
export function withPreviewRoutes(api: Express, pushSender: RecordingPushSender): Express {
  const collected = new WeakSet<PushMessage>();
  const app = express();
  app.use(cors({ origin: PAGES_ON_THIS_COMPUTER }));

  app.post('/dev/pushes/:token', (request, response) => {
    const messages = pushSender.sentTo(request.params.token).filter((message) => !collected.has(message));
    for (const message of messages) collected.add(message);
    response.json(messages);
  });

  return app.use(api);
}

import { readSettings } from '@duckrow/backend/config/settings';
import { concurrently } from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment';

const PREVIEW_PORT = String(process.env.PREVIEW_PORT ?? 8090);
const EXPO_PUBLIC_API_PORT = String(readSettings(process.env).PORT);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false server/main.ts', env: { PREVIEW_PORT } },
    {
      name: 'app',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});

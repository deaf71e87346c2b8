import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: ['src/server.ts', 'src/commands/*.ts', '!**/*.test.ts'],
  shims: true,
  copy: ['src/db/migrations'],
});

import { defineConfig } from '@playwright/test';
import { getChromiumPath } from './scripts/chromium';
import { APP_ORIGIN, APP_PORT, BACKEND_PORT } from './test/browser/ports';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: [
    {
      command: 'npm run dev:backend',
      port: BACKEND_PORT,
      env: {
        PORT: String(BACKEND_PORT),
        CORS_ORIGINS: APP_ORIGIN,
        MODEL_BASE_URL: '',
        MODEL_NAME: '',
        MODEL_API_KEY: '',
      },
    },
    { command: 'npx tsx test/browser/serveApp.ts', port: APP_PORT, timeout: 600_000 },
  ],
});

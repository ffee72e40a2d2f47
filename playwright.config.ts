import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/browser/chromium';

const PORT = 4719;
/** Set it to test a server that is already running, such as `npm run dev`. */
const runningApp = process.env.APP_URL;

export default defineConfig({
  testDir: 'test/acceptance',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningApp ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from every place in the tests, so that a time shown in the device's zone stands out.
    timezoneId: 'Asia/Tokyo',
    launchOptions: chromiumOptions(),
  },
  webServer: runningApp
    ? undefined
    : {
        command: `vite build --logLevel error && vite preview --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 180_000,
      },
});

import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { chromiumOptions } from './chromium';

export interface ServedApp {
  /** A phone-sized page with empty storage and caches. Close it when done. */
  newPage(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Builds the production browser app, serves it on loopback and starts Chromium. `APP_URL` uses a running one instead. */
export async function serveApp(): Promise<ServedApp> {
  const { build, preview } = await import('vite');
  const server = process.env.APP_URL
    ? null
    : await build({ logLevel: 'error' }).then(() => preview({ preview: { port: 0 } }));
  const baseURL = server?.resolvedUrls?.local[0] ?? process.env.APP_URL;
  const browser = await chromium.launch(chromiumOptions());
  return {
    newPage: options =>
      browser.newPage({ baseURL, viewport: { width: 390, height: 844 }, locale: 'en-US', ...options }),
    async close() {
      await browser.close();
      await server?.close();
    },
  };
}

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { createRecordedArchive } from './recordedArchive';
import { NO_RECORDINGS_STATUS, RECORDINGS_ROUTE } from './recordingsRoute';

function serveRecordings({ middlewares, config }: ViteDevServer | PreviewServer): void {
  const folder = resolve(config.root, '../../shared/recorded/iem');
  let answer: ReturnType<typeof createRecordedArchive> | undefined;

  middlewares.use(RECORDINGS_ROUTE, (request, response) => {
    if (existsSync(folder)) answer ??= createRecordedArchive(folder);
    const reply = answer?.(new URL(request.url ?? '', 'file:'));
    response
      .writeHead(reply?.status ?? NO_RECORDINGS_STATUS, { 'Content-Type': 'text/plain; charset=utf-8' })
      .end(reply?.body);
  });
}

/** Serves past warnings from `../shared`, which is read in place and never bundled. */
export const recordedWarningsPlugin: Plugin = {
  name: 'recorded-warnings',
  configureServer: serveRecordings,
  configurePreviewServer: serveRecordings,
};

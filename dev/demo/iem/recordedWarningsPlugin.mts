import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { runnerImport, type Plugin, type PreviewServer, type ViteDevServer } from 'vite';
import type * as Recordings from './recordedArchive';

/** Null where there are no recordings. Their reader is imported here, since Vite's config cannot import the app's code. */
async function openRecordings(root: string): Promise<Recordings.RecordedArchive | null> {
  const folder = resolve(root, '../../shared/recorded/iem');
  if (!existsSync(folder)) return null;
  const { module } = await runnerImport<typeof Recordings>(resolve(root, 'demo/iem/recordedArchive.ts'));
  return module.createRecordedArchive(folder);
}

function serveRecordings({ middlewares, config }: ViteDevServer | PreviewServer): void {
  let opening: ReturnType<typeof openRecordings> | undefined;
  middlewares.use('/api/1', (request, response, next) => {
    (opening ??= openRecordings(config.root))
      .then(answer => {
        const reply = answer?.(new URL(request.originalUrl ?? '', 'file:'));
        response
          .writeHead(reply?.status ?? 204, { 'Content-Type': 'text/plain; charset=utf-8' })
          .end(reply?.body);
      })
      .catch(next);
  });
}

/** Answers the warning archive's paths from `../shared`, or with 204 No Content where that is absent. */
export const recordedWarningsPlugin: Plugin = {
  name: 'recorded-warnings',
  configureServer: serveRecordings,
  configurePreviewServer: serveRecordings,
};

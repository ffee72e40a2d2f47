import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, watchFile } from 'node:fs';
import { parseArgs } from 'node:util';
import type { ServerOptions } from 'vite';
import { archiveSourceSetting } from './archive/archiveSource';
import { runCommand } from './assets/command';
import { GROUP_NAMES } from './assets/groups';
import { stampPath } from './assets/writeAssets';

const MAX_PORT = 65535;

function serverOptions(): ServerOptions {
  const { port } = parseArgs({ options: { port: { type: 'string' } } }).values;
  if (port === undefined) return {};
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT)
    throw new Error(`--port takes a number up to ${MAX_PORT}, not "${port}".`);
  return { port: Number(port), strictPort: true };
}

/** Runs `npm run assets` in a process of its own, so that the server stays responsive. True if it succeeds. */
async function buildAssets(...args: string[]): Promise<boolean> {
  const build = fork('scripts/assets/main.ts', args);
  process.once('exit', () => build.kill());
  await once(build, 'exit');
  return build.exitCode === 0;
}

runCommand(async () => {
  const options = serverOptions();
  const [hasOtherAssets] = await Promise.all([
    buildAssets(...GROUP_NAMES.filter(name => name !== 'archive')),
    buildAssets('archive', '--no-download'),
  ]);
  // The last good archive serves if a new one could not be built.
  if (!hasOtherAssets || !existsSync(stampPath('archive')))
    throw new Error('The app cannot start without its assets.');

  const { createServer } = await import('vite');
  const server = await createServer({ server: options });
  await server.listen();
  server.printUrls();

  // Vite lists the static files as it starts, and a restart also reloads every open page.
  watchFile(stampPath('archive'), { interval: 500 }, () => void server.restart());
  if (archiveSourceSetting() === 'agencies') await buildAssets('archive');
});

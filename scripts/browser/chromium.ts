import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first: it has no window frame to draw, so each page opens much sooner. */
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => COMMANDS.map(name => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find(existsSync);
  if (path === undefined) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** The machine's own Chromium, with software WebGL and no way to reach any host but this one. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // Gives the map page a process of its own, as a full browser and a phone's WebView do.
      '--site-per-process',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}

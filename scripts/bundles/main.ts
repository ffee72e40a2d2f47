import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { promisify } from 'node:util';
import { runCommand } from '../assets/command';

const run = promisify(execFile);

const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform] ?? 'linux64-bin'}/hermesc`;
const NEVER_SHIPPED =
  /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$|^node_modules\/(react-dom|react-native-web)\//;

async function bundle(platform: string): Promise<string> {
  const output = `out/bundles/${platform}.js`;
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
  };
  await run('react-native', [
    'bundle',
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

  const { sources } = JSON.parse(readFileSync(`${output}.map`, 'utf8')) as { sources: string[] };
  const files = sources.map(source => relative('.', source));
  if (!files.includes('src/App.tsx')) throw new Error(`The ${platform} source map does not list the app.`);
  const strays = files.filter(file => NEVER_SHIPPED.test(file));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  return output;
}

async function compile(script: string): Promise<void> {
  const bytecode = script.replace(/js$/, 'hbc');
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}

/** Makes both release bundles, checks that only the app is in them, and compiles them for Hermes. */
async function main(): Promise<void> {
  mkdirSync('out/bundles', { recursive: true });
  const scripts = [await bundle('ios'), await bundle('android')];
  await Promise.all(scripts.map(compile));
}

runCommand(main);

import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string' } } });
  execFileSync('npm', ['run', '--silent', 'assets'], { stdio: 'inherit' });
  const { createServer } = await import('vite');
  const server = await createServer({
    server: values.port === undefined ? {} : { port: Number(values.port), strictPort: true },
  });
  await server.listen();
  server.printUrls();
}

void main();

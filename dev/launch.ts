import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { readSettings } from '../server/settings';
import { serveBrowserApp } from './serveBrowserApp';

const DEFAULT_WEB_PORT = 5173;
const TYPESCRIPT_LOADER = ['--require', 'tsx/cjs'];

async function importStarterGuide(): Promise<void> {
  const command = [...TYPESCRIPT_LOADER, 'server/content/main.ts', 'import', 'content'];
  const [exitCode] = await once(spawn(process.execPath, command, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) throw new Error(`Importing content/ failed with exit code ${exitCode}`);
}

/** Starts the production server. Each of the two processes ends when the other does. */
function startServer(): Promise<void> {
  const server = spawn(process.execPath, [...TYPESCRIPT_LOADER, 'server/main.ts'], {
    env: { ...process.env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.on('exit', () => server.kill());
  return new Promise(resolve => {
    createInterface(server.stdout).on('line', line => {
      if (line.includes('Server listening')) resolve();
      else console.log(line);
    });
  });
}

/** With `--production`, the app is served as an optimized build, as the browser tests need. */
async function launch(): Promise<void> {
  const { host, port, publicUrl } = readSettings(process.env);
  const serverUrl = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`;
  await importStarterGuide();
  await startServer();
  const { appUrl } = await serveBrowserApp({
    port: Number(process.env.WEB_PORT || DEFAULT_WEB_PORT),
    serverUrl,
    publicUrl,
    isDevelopment: !process.argv.includes('--production'),
  });
  console.log(`\nJalon is running. Press Ctrl-C to stop.\n  App: ${appUrl}\n  API: ${serverUrl}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

launch().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

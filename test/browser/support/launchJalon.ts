import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { getRunPath } from './runDirectory';

const HOST = '127.0.0.1';

async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Playwright's global setup: starts the server and the app, and returns the teardown. */
export default async function launchJalon(): Promise<() => Promise<void>> {
  const [serverPort, appPort] = await findFreePorts(2);
  // The workers and the content command inherit these settings too.
  Object.assign(process.env, {
    DATABASE_PATH: getRunPath('jalon.db'),
    EVENTS_DATABASE_PATH: getRunPath('events.db'),
    HOST,
    PORT: String(serverPort),
    WEB_PORT: String(appPort),
    PUBLIC_URL: `http://${HOST}:${serverPort}`,
    JALON_APP_URL: `http://${HOST}:${appPort}`,
  });

  const launcher = spawn(process.execPath, ['--import', 'tsx', 'dev/launch.ts', '--production'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(launcher, 'close');
  await new Promise<void>((resolve, reject) => {
    createInterface(launcher.stdout).on('line', line => {
      if (line.startsWith('Jalon is running')) resolve();
    });
    launcher.on('exit', exitCode =>
      reject(new Error(`dev/launch.ts exited with code ${exitCode}`)),
    );
  });

  return async () => {
    launcher.kill();
    await closed;
  };
}

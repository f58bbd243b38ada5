import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { openDatabase } from './db/database';
import { OperatorError } from './errors';
import { readSettings, type Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const LISTEN_SYSCALLS = ['listen', 'getaddrinfo'];

async function startListening(app: FastifyInstance, { host, port }: Settings): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { syscall = '', code, message } = error as NodeJS.ErrnoException;
    if (!LISTEN_SYSCALLS.includes(syscall)) throw error;
    const reason = code === 'EADDRINUSE' ? 'the port is already in use' : message;
    throw new OperatorError(`Cannot listen on HOST=${host} PORT=${port}: ${reason}`);
  }
}

function waitForStopSignal(): Promise<unknown> {
  // The listeners stay: under npm, Ctrl-C arrives twice, from the terminal and from npm.
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.databasePath);
  const app = buildApp({ database, settings });
  const stopSignal = waitForStopSignal();
  try {
    await startListening(app, settings);
    await stopSignal;
    app.log.info('Server stopping');
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  } finally {
    await app.close();
    database.close();
  }
}

runServer().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});

import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { eventBatchSchema } from '../../domain/events';
import { deleteExpiredEvents, openEventsDatabase, saveEvents } from '../db/events';
import { parseInput } from './parameters';

/** Per client address: enough for the few hundred phones of a shelter behind one router. */
const MAX_BATCHES_PER_MINUTE = 600;
const PURGE_INTERVAL_MS = 3_600_000;

export async function eventRoutes(
  app: FastifyInstance,
  { databasePath }: { databasePath: string },
): Promise<void> {
  const database = openEventsDatabase(databasePath);

  function purgeEvents(): void {
    try {
      deleteExpiredEvents(database, Date.now());
    } catch (error) {
      app.log.error({ err: error }, 'Deleting expired events failed');
    }
  }

  purgeEvents();
  const purgeTimer = setInterval(purgeEvents, PURGE_INTERVAL_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    database.close();
  });

  await app.register(rateLimit, { max: MAX_BATCHES_PER_MINUTE, timeWindow: '1 minute' });
  app.post('/events', (request, reply) => {
    saveEvents(database, parseInput(eventBatchSchema, request.body), Date.now());
    reply.code(204).send();
  });
}

import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { Catalogue } from './catalogue';
import type { ContentDatabase } from './db/database';
import { handleError, handleUnknownRoute } from './errorHandling';
import { listRoutes } from './lists/route';
import { buildLoggingOptions, type LogStream } from './logging';
import { cityRoutes } from './routes/cities';
import { contentRoutes } from './routes/content';
import { eventRoutes } from './routes/events';
import { guideRoutes } from './routes/guide';
import { sheetRoutes } from './routes/sheets';
import { searchRoutes } from './search/route';
import type { Settings } from './settings';
import { sharedPageRoutes } from './sharedPage/route';

const MAX_BODY_BYTES = 8192;
/** Smaller answers are compressed in one call, which takes less memory and CPU than a stream. */
const MAX_SYNC_COMPRESSION_BYTES = 32_768;
const REQUEST_TIMEOUT_MS = 30_000;

interface AppOptions {
  /** Stays open when the app closes. */
  database: ContentDatabase;
  settings: Settings;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export function buildApp({ database, settings, logStream }: AppOptions): FastifyInstance {
  const app = Fastify({
    ...buildLoggingOptions(settings.logLevel, logStream),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An id of any length gets its route's 404 instead of the router's 414.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
    // Indexing a large guide for search takes longer than the default of 10 s.
    pluginTimeout: 0,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  // The phones' own HTTP caches would defeat refresh and keep searches on disk.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.register(cors, { origin: '*' });
  app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });

  const catalogue = new Catalogue(database);
  app.get('/health', () => ({ status: 'ok' }));
  app.register(contentRoutes, { database });
  app.register(cityRoutes, { database });
  app.register(sheetRoutes, { database });
  app.register(listRoutes, { database, catalogue });
  app.register(guideRoutes, { database, catalogue });
  app.register(searchRoutes, { database, catalogue });
  app.register(sharedPageRoutes, { database, settings });
  app.register(eventRoutes, { databasePath: settings.eventsDatabasePath });
  return app;
}

import { join } from 'node:path';
import Fastify from 'fastify';
import { readContent, resolveContent } from '../../../server/content/loadContent';
import { Diagnostics } from '../../../server/content/problems';
import { saveBundle } from '../../../server/db/saveBundle';
import { sharedPageRoutes } from '../../../server/sharedPage/route';
import { buildBundle } from '../../fixtures/builders';
import { createTestDatabase } from '../../support/server';

const CONTENT_DIRECTORY = join(__dirname, '../../../content');

/** The shared page's routes alone, on a real database. */
export function createPageServer(settings = {}) {
  const { database, close: closeDatabase } = createTestDatabase();
  const app = Fastify();
  app.register(sharedPageRoutes, {
    database,
    settings: { publicUrl: 'https://jalon.example', ...settings },
  });
  return {
    app,
    saveContent: content => saveBundle(database, buildBundle(content)),
    importStarterGuide() {
      const diagnostics = new Diagnostics();
      const content = readContent([CONTENT_DIRECTORY], diagnostics);
      const bundle = resolveContent(content, database, diagnostics);
      saveBundle(database, bundle);
      return bundle;
    },
    async close() {
      await app.close();
      closeDatabase();
    },
  };
}

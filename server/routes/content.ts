import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { idSchema, pageSchema } from '../../domain/content';
import { cacheByContentVersion, type ContentDatabase } from '../db/database';
import { findPage, listNeeds, listTerms, listThemes } from '../db/records';
import { HttpError } from '../errors';
import { compressJson, sendCompressedJson } from './json';
import { parseParameters } from './parameters';

const needsQuerySchema = v.object({ themeId: v.optional(idSchema) });

export async function contentRoutes(
  app: FastifyInstance,
  { database }: { database: ContentDatabase },
): Promise<void> {
  const getThemes = cacheByContentVersion(database, () => listThemes(database));
  const getNeeds = cacheByContentVersion(database, () => listNeeds(database));
  const getTerms = cacheByContentVersion(database, () =>
    compressJson({ items: listTerms(database) }),
  );

  app.get('/themes', () => ({ items: getThemes() }));

  app.get('/needs', request => {
    const { themeId } = parseParameters(needsQuerySchema, request.query);
    return { items: getNeeds().filter(need => !themeId || need.themeId === themeId) };
  });

  app.get('/terms', (_request, reply) => sendCompressedJson(reply, getTerms()));

  app.get<{ Params: { slug: string } }>('/pages/:slug', ({ params: { slug } }) => {
    const page = v.is(pageSchema.entries.slug, slug) ? findPage(database, slug) : undefined;
    if (!page) throw new HttpError(404, 'PAGE_NOT_FOUND', 'No page has this slug');
    return page;
  });
}

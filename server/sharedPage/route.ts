import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Sheet } from '../../domain/content';
import { createTermMatcher } from '../../domain/glossary';
import { isLanguage } from '../../domain/languages';
import { buildShareLink, parseSheetIds } from '../../domain/shareLinks';
import { cacheByContentVersion, type ContentDatabase } from '../db/database';
import { listTerms } from '../db/records';
import { findSheet } from '../db/sheets';
import { readSnapshot } from '../db/sqlite';
import { appLinkRoutes, type AppLinkSettings } from './appLinks';
import { type HtmlDocument, renderDocument } from './document';
import { fontRoutes } from './fonts';
import { buildInvalidLinkPage, buildSheetsPage, type Glossary } from './pages';

interface SharedPageOptions {
  database: ContentDatabase;
  settings: AppLinkSettings & { publicUrl: string };
}

type PageRequest = FastifyRequest<{ Params: { '*': string }; Querystring: { lang?: unknown } }>;

function findPublishedSheet(database: ContentDatabase, id: string): Sheet | undefined {
  const sheet = findSheet(database, id);
  return sheet?.status === 'published' ? sheet : undefined;
}

function readGlossary(database: ContentDatabase): Glossary {
  const terms = listTerms(database);
  return { terms, matchTerms: createTermMatcher(terms) };
}

function sendDocument(reply: FastifyReply, statusCode: number, document: HtmlDocument): void {
  reply
    .code(statusCode)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', document.contentSecurityPolicy)
    .header('referrer-policy', 'no-referrer')
    .header('x-content-type-options', 'nosniff')
    // Resolving the hosts of the links ahead of a tap would tell a DNS resolver what is being read.
    .header('x-dns-prefetch-control', 'off')
    .send(document.markup);
}

/** The page behind a shared link, its fonts, and the files that open such links in the app. */
export async function sharedPageRoutes(
  app: FastifyInstance,
  { database, settings }: SharedPageOptions,
): Promise<void> {
  const { publicUrl } = settings;
  const getGlossary = cacheByContentVersion(database, () => readGlossary(database));

  const handlePageRequest = ({ params, query }: PageRequest, reply: FastifyReply): void => {
    // A link whose language was cut off still opens: the page has a language menu.
    const lang = isLanguage(query.lang) ? query.lang : 'fr';
    const ids = parseSheetIds(params['*']);
    if (!ids) {
      return sendDocument(reply, 400, renderDocument(buildInvalidLinkPage(lang), publicUrl));
    }
    const sheets = readSnapshot(database, () => ids.map(id => findPublishedSheet(database, id)));
    const page = buildSheetsPage(sheets, lang, getGlossary());
    const document = renderDocument(page, publicUrl, buildShareLink(publicUrl, ids, lang));
    sendDocument(reply, sheets.some(Boolean) ? 200 : 404, document);
  };

  // Unlike a named parameter, a wildcard also matches a path that is too long or has a slash.
  app.get('/s/*', handlePageRequest);
  // For the app's Print button: Android hands a /s/ link back to the app instead of a browser.
  app.get('/print/*', handlePageRequest);
  app.register(fontRoutes);
  app.register(appLinkRoutes, { settings });
}

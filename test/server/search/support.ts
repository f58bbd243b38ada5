import * as v from 'valibot';
import { searchResultSchema } from '../../../domain/api';
import { buildBundle, buildSheet, buildTranslation } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';

export function buildText(title, summary = '', body = '') {
  return buildTranslation({ title, summary, body });
}

export function buildFrenchSheet(id, title, overrides = {}) {
  return buildSheet({ id, translations: { fr: buildText(title) }, ...overrides });
}

/** Returns a function that starts a server, which is closed after the current test. */
export function createServerStarter() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));
  return async content => {
    servers.push(await createTestServer(buildBundle(content)));
    return servers.at(-1);
  };
}

export function requestSearch(server, q, parameters = {}) {
  return server.app.inject(`/search?${new URLSearchParams({ q, ...parameters })}`);
}

export async function search(server, q, parameters = {}) {
  return v.parse(searchResultSchema, (await requestSearch(server, q, parameters)).json());
}

export async function searchIds(server, q, parameters = {}) {
  return (await search(server, q, parameters)).items.map(item => item.id);
}

export function listHighlights(item, field) {
  return item.matches[field].map(({ start, end }) => item[field].slice(start, end));
}

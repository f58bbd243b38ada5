import { gzipSync } from 'node:zlib';
import appConfig from '../../../app.config.json';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import { LANGUAGES } from '../../../domain/languages';
import { saveBundle } from '../../../server/db/saveBundle';
import { iterateSheets } from '../../../server/db/sheets';
import { buildBundle, buildSheet, buildTerm, buildTranslation } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';
import { importStarterGuide } from '../starterGuide';

const ENGLISH = buildTranslation({ title: 'French class', summary: 'For beginners.' });

let server;
beforeEach(async () => {
  server = await createTestServer(undefined, { PUBLIC_URL: 'https://jalon.example' });
});
afterEach(() => server.close());

function saveContent(content) {
  saveBundle(server.database, buildBundle(content));
}

async function renderSheetPage(overrides, lang = 'en') {
  saveContent({ sheets: [buildSheet(overrides)] });
  return (await server.app.inject(`/s/class?lang=${lang}`)).body;
}

function listLinkTargets(markup) {
  return [...markup.matchAll(/<a\s[^>]*href="([^"]*)"/g)].map(match => match[1]);
}

describe('a published sheet', () => {
  it('has its title and summary as the preview for messengers', async () => {
    const markup = await renderSheetPage({ translations: { fr: buildTranslation(), en: ENGLISH } });
    expect(markup).toContain('property="og:title" content="French class"');
    expect(markup).toContain('property="og:description" content="For beginners."');
  });

  it('shows its body once in French', async () => {
    expect((await renderSheetPage({}, 'fr')).match(/petit groupe/g)).toHaveLength(1);
  });

  it.each(['', 'de', 'ar&lang=en'])('opens in French when lang is "%s"', async lang => {
    expect(await renderSheetPage({}, lang)).toMatch(/<html lang="fr".*petit groupe/s);
  });

  it.each([
    ['untranslated', undefined],
    ['outdated', { ...ENGLISH, translatedAt: '2025-01-01' }],
    ['machine', { ...ENGLISH, origin: 'machine' }],
  ])('shows only the notice "%s" when it applies', async (notice, translation) => {
    const markup = await renderSheetPage({
      translations: { fr: buildTranslation(), en: translation },
    });
    const shownNotices = Object.values(en.notice).filter(text => markup.includes(text));
    expect(shownNotices).toEqual([en.notice[notice]]);
  });

  it.each(['fa', 'ps'])('has a Gregorian date with Latin digits in %s', async lang => {
    expect(await renderSheetPage({ updatedAt: '2025-03-06' }, lang)).toContain('06/03/2025');
  });

  it.each([
    [{ phone: '+33 1 99 00 12 34' }, 'tel:+33199001234'],
    [{ email: 'accueil@example.org' }, 'mailto:accueil@example.org'],
    [{ website: 'example.org/cours' }, 'https://example.org/cours'],
  ])('links the contact %j without direction marks in Pashto', async (contact, url) => {
    expect(listLinkTargets(await renderSheetPage({ contact }, 'ps'))).toContain(url);
  });

  it('names, links and dates its source', async () => {
    const source = { name: 'Mairie', url: 'https://example.org/a', date: '2025-02-01' };
    expect(await renderSheetPage({ source })).toContain(
      '<a href="https://example.org/a">Mairie</a>, 01/02/2025',
    );
  });

  it('links to the app', async () => {
    expect(listLinkTargets(await renderSheetPage({}))).toContain(appConfig.storeUrls.android);
  });

  it('is the same page under /print/', async () => {
    const markup = await renderSheetPage({});
    expect((await server.app.inject('/print/class?lang=en')).body).toBe(markup);
  });
});

describe('glossary terms', () => {
  const translations = { fr: buildTranslation({ body: 'Écrivez à la CAF.' }) };
  const term = buildTerm({ explanations: { fr: 'Verse les aides.', en: 'Pays benefits.' } });

  it('link to an explanation in both languages', async () => {
    saveContent({ terms: [term] });
    expect(await renderSheetPage({ translations })).toMatch(
      /href="#term-caf">CAF<.*id="term-caf".*Pays benefits.*Verse les aides/s,
    );
  });

  it('are not explained when no sheet of the page uses them', async () => {
    saveContent({ terms: [term] });
    expect(await renderSheetPage({})).not.toContain('Pays benefits');
  });

  it('follow an import without a restart', async () => {
    await renderSheetPage({ translations });
    saveContent({ terms: [term] });
    expect(await renderSheetPage({ translations })).toContain('Pays benefits');
  });
});

describe('a hand-out', () => {
  function buildNamedSheet(id, status = 'published') {
    const translation = buildTranslation({ title: `Title-${id}`, body: `Body-${id}` });
    return buildSheet({ id, status, translations: { fr: translation } });
  }

  beforeEach(() => {
    saveContent({ sheets: [...'abcdefghij'].map(id => buildNamedSheet(id)) });
  });

  it('shows ten sheets in the order of the link', async () => {
    const ids = [...'jihgfedcba'];
    const { body } = await server.app.inject(`/s/${ids.join(',')}`);
    expect(body.match(/Body-\w/g)).toEqual(ids.map(id => `Body-${id}`));
  });

  it('has a contents list that links to each sheet', async () => {
    const { body } = await server.app.inject('/s/a,b');
    expect(body).toMatch(/href="#sheet-1".*Title-a.*href="#sheet-2".*Title-b.*id="sheet-1"/s);
  });

  it.each(['a,b,a', 'a%2Cb', 'a,b/'])('reads the path "%s" as two sheets', async path => {
    const { body } = await server.app.inject(`/s/${path}`);
    expect(body.match(/Body-\w/g)).toEqual(['Body-a', 'Body-b']);
  });

  it('says that a sheet is withdrawn and shows the others', async () => {
    saveContent({ sheets: [buildNamedSheet('old', 'archived')] });
    const { body, statusCode } = await server.app.inject('/s/old,a?lang=en');
    expect(statusCode).toBe(200);
    expect(body).toContain(en.sheet.unavailableHint);
    expect(body.match(/Body-\w+|Title-old/g)).toEqual(['Body-a']);
  });

  it('answers for a draft exactly as for an unknown id', async () => {
    const unknownResponse = await server.app.inject('/s/new,a');
    saveContent({ sheets: [buildNamedSheet('new', 'draft')] });
    expect((await server.app.inject('/s/new,a')).body).toBe(unknownResponse.body);
  });

  it('answers 404 when no sheet is published', async () => {
    const { body, statusCode } = await server.app.inject('/s/unknown?lang=ar');
    expect(statusCode).toBe(404);
    expect(body).toContain(ar.sheet.unavailable);
  });
});

describe('an invalid link', () => {
  it.each([
    ['no id', ''],
    ['eleven ids', 'a,b,c,d,e,f,g,h,i,j,k'],
    ['an id of 2,000 characters', 'a'.repeat(2000)],
    ['markup', '%3Cscript%3E'],
    ['a second path segment', 'a/b'],
  ])('with %s gets a translated HTML page and status 400', async (_name, path) => {
    const response = await server.app.inject(`/s/${path}?lang=ar`);
    expect(response.statusCode).toBe(400);
    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toContain(ar.sharedPage.invalidLink);
  });
});

describe("an editor's text", () => {
  function renderWithEveryFieldSetTo(text) {
    const translation = buildTranslation({
      title: text,
      summary: text,
      body: `## ${text}\n\nCAF\n\n1. ${text}\n\n- ${text}`,
    });
    saveContent({
      terms: [buildTerm({ term: text, variants: ['CAF'], explanations: { fr: text, en: text } })],
    });
    return renderSheetPage({
      translations: { fr: translation, en: translation },
      organiser: text,
      contact: { address: text, phone: text, email: text, website: text, hours: text },
      source: { name: text, url: text, date: '2026-01-01' },
    });
  }

  it.each(['"><script>alert(1)</script>', 'https://example.org/"><script>'])(
    'escapes %s in every field',
    async text => {
      const markup = await renderWithEveryFieldSetTo(text);
      expect(markup).toContain('&quot;&gt;&lt;script&gt;');
      expect(markup).not.toContain('<script');
    },
  );

  it.each(['javascript:alert(1)', '[ici](javascript:alert(1))'])(
    'makes no link of %s',
    async text => {
      const markup = await renderWithEveryFieldSetTo(text);
      expect(markup).toContain(text);
      expect(listLinkTargets(markup).join(' ')).not.toContain('javascript');
    },
  );
});

describe('headers', () => {
  it('forbid scripts and third-party resources', async () => {
    const policy = (await server.app.inject('/s/a')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/script-src|unsafe-|https?:|\*/);
  });

  it('keep the link from the sites that the page links to', async () => {
    expect((await server.app.inject('/s/a')).headers['referrer-policy']).toBe('no-referrer');
  });

  it('let a browser keep a font for a year', async () => {
    const [, fontPath] = /url\("([^"]+)"\)/.exec(await renderSheetPage({}));
    expect((await server.app.inject(fontPath)).headers).toMatchObject({
      'content-type': 'font/woff2',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });
});

it('serves each starter sheet in each language in under 15 kB gzipped', async () => {
  importStarterGuide(server.databasePath);
  const sheets = [...iterateSheets(server.database)].filter(sheet => sheet.status === 'published');
  const paths = sheets.flatMap(({ id }) => LANGUAGES.map(lang => `/s/${id}?lang=${lang}`));
  const failedPaths = [];
  for (const path of paths) {
    const { statusCode, body } = await server.app.inject(path);
    if (statusCode !== 200 || gzipSync(body).length >= 15_000) failedPaths.push(path);
  }
  expect(paths).not.toHaveLength(0);
  expect(failedPaths).toEqual([]);
});

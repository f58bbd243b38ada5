import AxeBuilder from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { findChromium } from '../../../dev/chromium';
import { LANGUAGES } from '../../../domain/languages';
import { saveBundle } from '../../../server/db/saveBundle';
import { buildBundle, buildSheet, buildTranslation } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';
import { importStarterGuide } from '../starterGuide';

const HANDOUT_IDS = 'social-housing,withdrawn,caf-letter';
const PHONE = '+33 1 99 00 12 34';
const ADDRESS = '12 rue des Lilas, 69100 Villeurbanne';

let server;
let browser;
let page;

beforeAll(async () => {
  server = await createTestServer(undefined, { PUBLIC_URL: 'https://jalon.example' });
  importStarterGuide(server.databasePath);
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  browser = await chromium.launch({
    executablePath: findChromium(),
  });
});

afterAll(async () => {
  await browser?.close();
  await server.close();
});

beforeEach(async () => {
  const context = await browser.newContext({
    baseURL: server.app.listeningOrigin,
    deviceScaleFactor: 2,
  });
  page = await context.newPage();
});

afterEach(() => page.context().close());

async function openLink(ids, lang) {
  await page.goto(`/s/${ids}?lang=${lang}`);
  await page.evaluate(() => document.fonts.ready);
}

async function openSheet(overrides, lang) {
  saveBundle(server.database, buildBundle({ sheets: [buildSheet(overrides)] }));
  await openLink('class', lang);
}

/** The ASCII characters of a one-line element, in the order in which they are drawn from the left. */
function readLeftToRight(selector) {
  return page.locator(selector).evaluate(({ firstChild: textNode }) => {
    const range = document.createRange();
    const characters = [...textNode.data.matchAll(/[ -~]/g)].map(({ 0: character, index }) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return { character, x: range.getBoundingClientRect().x };
    });
    return characters
      .sort((a, b) => a.x - b.x)
      .map(({ character }) => character)
      .join('')
      .trim();
  });
}

function readDirection(selector) {
  return page.locator(selector).evaluate(element => getComputedStyle(element).direction);
}

async function listAxeViolations() {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe('direction', () => {
  it.each([
    ['01 99 00 12 34', 'ar'],
    [PHONE, 'ps'],
    [ADDRESS, 'ar'],
  ])('draws "%s" left to right in a body in %s', async (text, lang) => {
    const translation = buildTranslation({ body: `هاتف ${text}` });
    await openSheet({ translations: { fr: buildTranslation(), [lang]: translation } }, lang);
    expect(await readLeftToRight('.sheet > .body > .pair > .text p')).toBe(text);
  });

  it('draws a phone number left to right in a Pashto summary', async () => {
    const ps = buildTranslation({ summary: `تلیفون ${PHONE}` });
    await openSheet({ translations: { fr: buildTranslation(), ps } }, 'ps');
    expect(await readLeftToRight('.sheet > p.pair > .text')).toBe(PHONE);
  });

  it.each([
    ['phone', PHONE],
    ['address', ADDRESS],
  ])('draws the contact %s left to right in Pashto', async (field, value) => {
    await openSheet({ contact: { [field]: value } }, 'ps');
    expect(await readLeftToRight('.contact .value')).toBe(value);
  });

  it('lays out French bullets left to right under a right-to-left Persian banner', async () => {
    await openSheet({ translations: { fr: buildTranslation({ body: '- Un stylo' }) } }, 'fa');
    expect(await readDirection('.banner')).toBe('rtl');
    expect(await readDirection('.bullet')).toBe('ltr');
  });

  it('lays out Tigrinya left to right', async () => {
    await openLink('social-housing', 'ti');
    expect(await readDirection('.body')).toBe('ltr');
  });
});

describe('on a 320 px screen', () => {
  beforeEach(() => page.setViewportSize({ width: 320, height: 640 }));

  it.each(LANGUAGES)('a hand-out in %s does not scroll horizontally', async lang => {
    await openLink(HANDOUT_IDS, lang);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  it('wraps a long word in every field', async () => {
    const word = 'a'.repeat(200);
    const fr = buildTranslation({ title: word, summary: word, body: `## ${word}\n\n1. ${word}` });
    const source = { name: word, date: '2026-01-01' };
    await openSheet(
      { translations: { fr }, organiser: word, contact: { address: word }, source },
      'fr',
    );
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  it('opens the same sheets in the language chosen from the menu', async () => {
    await openLink(HANDOUT_IDS, 'ar');
    await page.locator('summary').click();
    await page.getByRole('link', { name: 'Українська' }).click();
    expect(page.url()).toBe(`${server.app.listeningOrigin}/s/${HANDOUT_IDS}?lang=uk`);
  });

  it.each([
    ['social-housing', 'fr'],
    [HANDOUT_IDS, 'ar'],
    ['caf-letter', 'ti'],
    ['withdrawn', 'ps'],
    ['not/valid', 'fa'],
  ])('/s/%s in %s has no axe violation', async (ids, lang) => {
    await openLink(ids, lang);
    expect(await listAxeViolations()).toEqual([]);
  });

  it.each([
    ['a missing', undefined],
    ['an outdated', buildTranslation({ translatedAt: '2025-01-01' })],
  ])('a sheet with %s translation has no axe violation', async (_name, fa) => {
    await openSheet({ translations: { fr: buildTranslation(), fa } }, 'fa');
    expect(await listAxeViolations()).toEqual([]);
  });
});

describe('requests', () => {
  it.each([
    ['uk', ['NotoSans']],
    ['ar', ['NotoSans', 'Vazirmatn']],
    ['ti', ['NotoSans', 'NotoSansEthiopic']],
  ])('in %s are for our fonts %j only', async (lang, families) => {
    const urls = [];
    page.on('request', request => urls.push(request.url().replace(/\?.*/, '')));
    await openLink('social-housing', lang);
    const expectedUrls = families
      .flatMap(family => [`${family}-Bold.woff2`, `${family}-Regular.woff2`])
      .map(fileName => `${server.app.listeningOrigin}/fonts/${fileName}`);
    expect(urls.slice(1).sort()).toEqual(expectedUrls);
  });
});

describe('on paper', () => {
  beforeEach(() => page.emulateMedia({ media: 'print' }));

  it.each([
    ['ar', 'Vazirmatn'],
    ['ps', 'Vazirmatn'],
    ['ti', 'NotoSansEthiopic'],
  ])('a hand-out in %s embeds %s and no system font', async (lang, family) => {
    await openLink(HANDOUT_IDS, lang);
    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    const families = [...pdf.matchAll(/\/FontName \/\w+\+(\w+)/g)].map(match => match[1]);
    expect(new Set(families)).toEqual(new Set(['NotoSans', family]));
  });

  it.each(['ar', 'ps', 'ti'])('a hand-out in %s draws no letter as an empty box', async lang => {
    await openLink(HANDOUT_IDS, lang);
    const missingLetters = await page.locator('main').evaluate(main => {
      const drawGlyph = character => {
        const context = new OffscreenCanvas(32, 32).getContext('2d');
        context.font = `20px ${getComputedStyle(main).fontFamily}`;
        context.fillText(character, 4, 22);
        return context.getImageData(0, 0, 32, 32).data.join();
      };
      const missingGlyph = drawGlyph('\u{10fffd}');
      const letters = [...new Set(main.innerText.match(/\p{Letter}/gu))];
      return letters.filter(letter => drawGlyph(letter) === missingGlyph);
    });
    expect(missingLetters).toEqual([]);
  });

  it('joins Arabic letters', async () => {
    // U+200C forces the isolated forms, which are much wider than the joined ones.
    const ar = buildTranslation({ body: '**سكن** **س\u200cك\u200cن**' });
    await openSheet({ translations: { fr: buildTranslation(), ar } }, 'ar');
    const [joinedWidth, isolatedWidth] = await page
      .locator('strong')
      .evaluateAll(words => words.map(word => word.offsetWidth));
    expect(joinedWidth).toBeLessThan(isolatedWidth * 0.9);
  });

  it('spells out the target of a link once per pair', async () => {
    const translation = buildTranslation({ body: '[Ici](https://example.org/aide)' });
    await openSheet({ translations: { fr: translation, en: translation } }, 'en');
    expect((await page.innerText('main')).match(/example\.org\/aide/g)).toHaveLength(1);
  });

  it('forbids a page break inside any pair', async () => {
    await openLink(HANDOUT_IDS, 'ar');
    const values = await page
      .locator('.pair')
      .evaluateAll(pairs => pairs.map(pair => getComputedStyle(pair).breakInside));
    expect(new Set(values)).toEqual(new Set(['avoid']));
  });

  it('has a QR code of the link', async () => {
    await openLink(HANDOUT_IDS, 'ar');
    const { data, width, height } = PNG.sync.read(await page.locator('.qr-code svg').screenshot());
    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(
      `https://jalon.example/s/${HANDOUT_IDS}?lang=ar`,
    );
  });
});

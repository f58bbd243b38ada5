import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderSVG } from 'uqr';
import appConfig from '../../app.config.json';
import { isolateNumberRuns } from '../../domain/bidi';
import { type Language, LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../domain/languages';
import { html, type Html, trustMarkup } from './html';
import { renderIcon } from './icons';
import type { Page } from './pages';
import { translateString } from './strings';
import { buildStylesheet } from './stylesheet';
import { renderLanguageAttributes } from './text';
import { renderPrintedTarget } from './tokens';

/** The QR code of a longer link is printed larger, to keep its modules at 0.4 mm or more. */
const DENSE_QR_CODE_LENGTH = 200;
const LOGO = trustMarkup(readFileSync(join(__dirname, '../../assets/icon.svg'), 'utf8'));
const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(LOGO.markup)}`;
const STORES: { name: string; url: string | null }[] = [
  { name: 'Google Play', url: appConfig.storeUrls.android },
  { name: 'App Store', url: appConfig.storeUrls.ios },
];

export interface HtmlDocument {
  markup: string;
  contentSecurityPolicy: string;
}

function renderLanguageMenu(currentLang: Language): Html {
  const items = LANGUAGES.map(
    lang =>
      html`<li>
        <a href="?lang=${lang}" lang="${lang}" aria-current="${String(lang === currentLang)}">
          ${NATIVE_LANGUAGE_NAMES[lang]}
        </a>
      </li>`,
  );
  return html`<details class="languages">
    <summary>${renderIcon('languages')} ${NATIVE_LANGUAGE_NAMES[currentLang]}</summary>
    <ul class="card">
      ${items}
    </ul>
  </details>`;
}

function renderQrCode(shareLink: string, lang: Language): Html {
  const isDense = shareLink.length > DENSE_QR_CODE_LENGTH;
  return html`<div class="qr-code ${isDense && 'dense'}">
    <p>${translateString('handout.scan', lang)} ${renderPrintedTarget(shareLink)}</p>
    ${trustMarkup(renderSVG(shareLink, { pixelSize: 1, border: 4 }))}
  </div>`;
}

function renderStoreLinks(lang: Language): Html {
  const links = STORES.flatMap(({ name, url }) =>
    url ? html`<a href="${url}" lang="en">${renderIcon('smartphone')} ${name}</a>` : [],
  );
  return html`<footer class="stores">
    <p>${translateString('sharedPage.getApp', lang)}</p>
    ${links}
  </footer>`;
}

/** Allows the inline `stylesheet`, our fonts and the inline favicon, and nothing else. */
function buildContentSecurityPolicy(stylesheet: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
    "font-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** `shareLink` is the page's own address. It is undefined on the page for an invalid link. */
export function renderDocument(page: Page, publicUrl: string, shareLink?: string): HtmlDocument {
  const { lang } = page;
  const title = isolateNumberRuns(page.title.text, page.title.lang);
  const description = isolateNumberRuns(page.description.text, page.description.lang);
  const stylesheet = buildStylesheet(publicUrl, page.themeIds);
  const { markup } = html`<!doctype html>
    <html ${renderLanguageAttributes(lang)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – Jalon</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="article" />
        <meta property="og:site_name" content="Jalon" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${shareLink && html`<meta property="og:url" content="${shareLink}" />`}
        <link rel="icon" href="${FAVICON_URL}" />
        ${trustMarkup(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        <header class="masthead">
          <span class="brand" lang="fr">${LOGO} Jalon</span>
          ${renderLanguageMenu(lang)} ${shareLink && renderQrCode(shareLink, lang)}
        </header>
        <main>${page.content}</main>
        ${renderStoreLinks(lang)}
      </body>
    </html>`;
  return { markup, contentSecurityPolicy: buildContentSecurityPolicy(stylesheet) };
}

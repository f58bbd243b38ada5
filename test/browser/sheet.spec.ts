import { expect, test } from './support/fixtures';
import { fetchSheet, fetchTerm } from './support/server';
import { matchSubstring } from './support/text';

const SHEET_ID = 'social-housing';
const HOW_TO_SECTION_INDEX = 2;
const MAX_DRIFT_PX = 24;

async function getHowToTitle(app, language) {
  const { body } = (await fetchSheet(SHEET_ID)).translations[language];
  const sectionTitles = [...body.matchAll(/^## (.+)$/gm)].map(match => match[1]);
  return app.getText(sectionTitles[HOW_TO_SECTION_INDEX]);
}

/** Scrolls "How to do it" to just under the pinned toolbar, and returns its position. */
async function scrollToHowTo(app) {
  const title = await getHowToTitle(app, 'ar');
  await title.evaluate(async element => {
    await document.fonts.ready;
    element.style.scrollMarginTop = '90px';
    element.scrollIntoView();
  });
  await expect(app.page.getByRole('heading', { level: 1 })).not.toBeInViewport();
  return (await title.boundingBox()).y;
}

async function expectHowToAt(app, language, expectedY) {
  const title = await getHowToTitle(app, language);
  const measureDrift = async () => Math.abs((await title.boundingBox()).y - expectedY);
  await expect.poll(measureDrift).toBeLessThan(MAX_DRIFT_PX);
}

function getTermMark(app) {
  return app.getSheetBody().getByRole('link', { name: 'récépissé' }).first();
}

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding({ language: 'ar' });
  await app.openNeed('find-social-housing');
  await app.openSheet(SHEET_ID);
  // The body is rendered again when the glossary arrives.
  await getTermMark(app).waitFor();
});

test('"Also in French" keeps the reading position, with no network', async ({ app }) => {
  await app.goOffline();
  const position = await scrollToHowTo(app);

  await app.getControl('switch', 'sheet.alsoInFrench').tap();

  await expect(await getHowToTitle(app, 'fr')).toBeInViewport();
  await expectHowToAt(app, 'ar', position);
});

for (const language of ['fr', 'ti']) {
  test(`switching the sheet to ${language} keeps the reading position, with no network`, async ({
    app,
  }) => {
    await app.goOffline();
    const position = await scrollToHowTo(app);

    await app.getValueButton('sheet.language').tap();
    // The dialog is the first to use the other scripts' fonts, which a phone has installed.
    await app.page.getByRole('dialog').evaluate(() => document.fonts.ready);
    await app.chooseLanguage(language);

    await expectHowToAt(app, language, position);
  });
}

test('the language button leaves the app’s language and back stack alone', async ({ app }) => {
  const { ar, uk } = (await fetchSheet(SHEET_ID)).translations;
  await app.getValueButton('sheet.language').tap();
  await app.chooseLanguage('uk');
  await expect(app.getHeading(uk.title)).toBeVisible();

  await app.tapButton('action.back');

  await expect(app.getCard(SHEET_ID)).toContainText(matchSubstring(ar.title));
});

test('one tap explains a French term in both languages', async ({ app, page }) => {
  const { explanations } = await fetchTerm('recepisse');

  await getTermMark(app).tap();

  await expect(page.getByRole('dialog')).toContainText(matchSubstring(explanations.ar));
  await expect(page.getByRole('dialog')).toContainText(matchSubstring(explanations.fr));
});

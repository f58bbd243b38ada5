import { expect, test } from './support/fixtures';
import { fetchSheet, fetchTheme } from './support/server';
import { matchText } from './support/text';

const PROFILE = { language: 'ar', city: 'Lyon', age: '18to25', level: 'beginner' };

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test('an Arabic speaker in Lyon goes from a theme to a sheet that reads right to left', async ({
  app,
}) => {
  const { title, summary } = (await fetchSheet('french-classes')).translations.ar;
  await app.completeOnboarding(PROFILE);

  await app.openNeed('find-french-class');
  await app.openSheet('french-classes');

  await expect(app.getHeading(title)).toHaveCSS('direction', 'rtl');
  await expect(app.getText(summary)).toHaveCSS('direction', 'rtl');
  const firstStepNumber = app.getSheetBody().getByText('1', { exact: true }).first();
  expect(await getLeftEdge(firstStepNumber)).toBeGreaterThan(app.page.viewportSize().width / 2);
});

test('Results in Lyon hold only national, Rhône and Lyon sheets, local ones first', async ({
  app,
}) => {
  await app.completeOnboarding(PROFILE);

  await app.openNeed('get-paperwork-help');

  await expect(app.getCard('paperwork-help')).toBeVisible();
  const sheets = await Promise.all((await app.listSheetIds()).map(fetchSheet));
  const localSheets = sheets.filter(
    sheet =>
      sheet.departments.includes('69') || sheet.cityCodes.some(code => /^69(123|38\d)$/.test(code)),
  );
  const nationalSheets = sheets.filter(sheet => sheet.scope === 'national');
  expect(localSheets).not.toEqual([]);
  expect(sheets).toEqual([...localSheets, ...nationalSheets]);
});

test('choosing Arabic mirrors the very next step', async ({ app }) => {
  await app.launch();

  await app.chooseAppLanguage('ar');

  const backEdge = await getLeftEdge(app.getControl('button', 'action.back'));
  expect(backEdge).toBeGreaterThan(await getLeftEdge(app.getControl('button', 'action.skip')));
});

test('the profile survives a reload', async ({ app, page }) => {
  await app.completeOnboarding(PROFILE);
  await app.waitUntilStored('"onboardingDone":true');

  await page.reload();

  await expect(app.getTopicButton(await fetchTheme('french'))).toBeVisible();
  await expect(app.getByTestId('filter-chip')).toHaveText(
    ['Lyon', app.translate('age.18to25'), app.translate('level.beginner')].map(matchText),
  );
});

test('"Show national sheets" says when a sheet is for another age', async ({ app }) => {
  await app.completeOnboarding({ language: 'ti', city: 'Paris 18e', age: 'under18' });
  await app.openNeed('declare-income');

  await app.tapButton('results.showNational');

  await expect(app.getCard('first-tax-return')).toContainText(app.translate('failedFilter.age'));
});

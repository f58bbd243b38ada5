import { translate } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/qrCode';
import { fetchSheet, getServerUrl } from './support/server';

const LILLE_SHEET_ID = 'town-social-service--lille';

async function expectArabicSheet(app, sheetId) {
  const { title } = (await fetchSheet(sheetId)).translations.ar;
  await expect(app.getHeading(title)).toBeVisible();
}

test('before onboarding, a link opens its sheet and Back leads to onboarding', async ({
  app,
  page,
}) => {
  await app.launch(`/s/${LILLE_SHEET_ID}?lang=ar`);
  await expectArabicSheet(app, LILLE_SHEET_ID);

  await page.getByRole('button', { name: translate('action.back', 'ar') }).tap();

  await expect(page.getByRole('radio', { name: 'العربية' })).toBeVisible();
});

test('a sheet’s own QR code links to it in the language shown', async ({ app }) => {
  await app.launch('/s/doctor?lang=fr');
  await app.getValueButton('sheet.language').tap();
  await app.chooseLanguage('ps');

  await app.tapButton('sheet.qrCode');

  const link = await decodeQrCode(app.getControl('img', 'sheet.qrCode'));
  expect(link).toBe(`${getServerUrl()}/s/doctor?lang=ps`);
});

test.describe('with a Ukrainian profile in Lyon', () => {
  test.beforeEach(async ({ app }) => {
    await app.completeOnboarding({ language: 'uk', city: 'Lyon' });
    await app.waitUntilStored('"onboardingDone":true');
  });

  test('a link opens a Lille sheet in Arabic and Back leads to an unchanged Home', async ({
    app,
  }) => {
    await app.launch(`/s/${LILLE_SHEET_ID}?lang=ar`);
    await expectArabicSheet(app, LILLE_SHEET_ID);

    await app.tapButton('action.back');

    await expect(app.getHeading(translate('home.title', 'uk'))).toBeVisible();
    await expect(app.getByTestId('filter-chip')).toHaveText(['Lyon']);
  });

  test('Back from one sheet of a linked hand-out returns to its list', async ({ app }) => {
    await app.launch(`/s/doctor,${LILLE_SHEET_ID}?lang=ar`);
    await app.openSheet('doctor');
    await expectArabicSheet(app, 'doctor');

    await app.tapButton('action.back');

    await expect.poll(() => app.listSheetIds()).toEqual(['doctor', LILLE_SHEET_ID]);
  });
});

import { expect, test } from './support/fixtures';
import { fetchSheet, importSheet, runContentCommand } from './support/server';
import { readStorage } from './support/storage';

async function starSheet(app, needId, sheetId) {
  await app.openNeed(needId);
  await app.openSheet(sheetId);
  await app.starOpenSheet();
}

test('4. Online, language English: search "hosing" → housing sheets appear in the results', async ({
  app,
}) => {
  await app.completeOnboarding({ language: 'en' });

  await app.searchGuide('hosing');

  await expect(app.getCard('social-housing')).toBeVisible();
  const topSheets = await Promise.all((await app.listSheetIds()).slice(0, 3).map(fetchSheet));
  expect(topSheets.map(sheet => sheet.themeId)).toEqual(['housing', 'housing', 'housing']);
});

test('6. Star a sheet, turn on airplane mode, open Favourites → the sheet is listed and opens in full', async ({
  app,
}) => {
  await app.completeOnboarding({ language: 'en' });
  await starSheet(app, 'see-doctor', 'doctor');
  const onlineBody = await app.getSheetBody().textContent();
  await app.waitUntilStored('"savedAt"');

  await app.goOffline();
  await app.launch();
  await app.openTab('favourites');
  await app.openSheet('doctor');

  await expect(app.getSheetBody().getByRole('heading', { level: 2 })).toHaveCount(4);
  await expect(app.getSheetBody()).toHaveText(onlineBody);
});

test('7. Favourite a sheet, archive it in the database, refresh → the item shows "No longer available" and can be removed', async ({
  app,
}) => {
  const sheetId = await importSheet();
  await app.completeOnboarding({ language: 'en' });
  await app.waitUntilStored('"onboardingDone":true');
  await app.launch(`/s/${sheetId}`);
  await app.starOpenSheet();
  await app.tapButton('action.back');
  await app.openTab('favourites');
  const card = app.getCard(sheetId);
  await expect(card).not.toContainText(app.translate('sheet.unavailable'));

  await runContentCommand('archive', sheetId);
  await app.tapButton('action.refresh');

  await expect(card).toContainText(app.translate('sheet.unavailable'));
  await expect(card.getByRole('button')).toHaveAccessibleName(app.translate('action.remove'));
  await card.getByRole('button').tap();
  await expect(app.getMessage('favourites.emptyTitle')).toBeVisible();
});

test('10. Me, Clear all, confirm → onboarding appears and Favourites is empty', async ({
  app,
  page,
}) => {
  await app.completeOnboarding({ language: 'fr', city: 'Lyon' });
  await starSheet(app, 'see-doctor', 'doctor');
  await app.openTab('explore');
  await app.startMeeting({ language: 'ar' });
  await app.openTab('me');
  await app.tapButton('guide.keep');
  await expect(app.getMessage('guide.kept')).toBeVisible();
  await app.tapButton('page.data');
  await app.getControl('switch', 'consent.label').tap();
  await app.tapButton('action.back');

  await app.tapButton('me.clearAll');
  await app.tapButton('me.clearAllConfirm');

  await expect(app.getControl('heading', 'onboarding.title.language')).toBeVisible();
  expect(await readStorage(page)).toEqual({});
  await app.answerOnboarding({ language: 'fr' });
  await app.openTab('favourites');
  await expect(app.getMessage('favourites.emptyTitle')).toBeVisible();
});

test('11. Fresh install, airplane mode → Home shows the no-connection message and a working Favourites tab', async ({
  app,
}) => {
  await app.goOffline();

  await app.completeOnboarding({ language: 'en' });

  await expect(app.getText('No connection – your favourites are still available')).toBeVisible();
  await app.openTab('favourites');
  await expect(app.getMessage('favourites.emptyHint')).toBeVisible();
});

test('12. Analytics consent off, browse several sheets → monitoring receives zero events', async ({
  app,
  requests,
}) => {
  await app.completeOnboarding({ language: 'en' });

  await app.openNeed('get-health-cover');
  for (const sheetId of ['health-cover', 'health-cover-card', 'health-cover-top-up']) {
    await app.openSheet(sheetId);
    await app.tapButton('action.back');
  }

  const paths = requests.map(request => new URL(request.url()).pathname);
  expect(paths).toContain('/sheets');
  expect(paths).not.toContain('/events');
});

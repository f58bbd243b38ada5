import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/qrCode';
import { fetchSheet, getServerUrl } from './support/server';
import { readStorage } from './support/storage';
import { matchSubstring } from './support/text';

const SUPPORTER = { language: 'fr', city: 'Lyon', age: 'over25', level: 'advanced' };
const PERSON = { language: 'ar', age: '18to25', level: 'beginner' };
const SHEET_IDS = ['social-housing', 'social-housing-appeal'];

/** Counts the touches that the page receives while `performSteps` runs. */
async function countTaps(page, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate(state => state.tapCount);
}

async function prepareHandout(app, sheetIds) {
  await app.openNeed('find-social-housing');
  for (const sheetId of sheetIds) await app.addToHandout(sheetId);
  await app.openHandout();
  await expect(app.getControl('img', 'sheet.qrCode')).toBeInViewport({ ratio: 1 });
}

test.beforeEach(({ app }) => app.completeOnboarding(SUPPORTER));

test('a meeting takes 5 taps to start, 4 to a QR code and 1 to the next person', async ({
  app,
  page,
}) => {
  const tapCounts = {
    start: await countTaps(page, () => app.startMeeting(PERSON)),
    qrCode: await countTaps(page, () => prepareHandout(app, ['social-housing'])),
    nextPerson: await countTaps(page, () => app.tapButton('meeting.nextPerson')),
  };

  await expect(app.getControl('heading', 'meeting.title')).toBeVisible();
  expect(tapCounts).toEqual({ start: 5, qrCode: 4, nextPerson: 1 });
});

test('the QR code opens the same sheets in both languages on a phone with scripts off', async ({
  app,
  recipientPage,
}) => {
  await app.startMeeting(PERSON);
  await prepareHandout(app, SHEET_IDS);

  const link = await decodeQrCode(app.getControl('img', 'sheet.qrCode'));
  expect(link).toBe(`${getServerUrl()}/s/social-housing,social-housing-appeal?lang=ar`);
  await recipientPage.goto(link);

  const articles = recipientPage.getByRole('article');
  await expect(articles).toHaveCount(SHEET_IDS.length);
  for (const [index, sheetId] of SHEET_IDS.entries()) {
    const { ar, fr } = (await fetchSheet(sheetId)).translations;
    for (const text of [ar.title, fr.title, ar.summary, fr.summary]) {
      await expect(articles.nth(index)).toContainText(matchSubstring(text));
    }
  }
});

test('a meeting leaves the supporter’s profile and favourites unchanged', async ({ app, page }) => {
  await app.openNeed('see-doctor');
  await app.openSheet('doctor');
  await app.starOpenSheet();
  await app.openTab('explore');
  await app.waitUntilStored('"onboardingDone":true');
  const { profile } = await readStorage(page);

  await app.startMeeting({ ...PERSON, city: 'Lille' });
  await prepareHandout(app, SHEET_IDS);
  await app.tapButton('meeting.end');

  await expect(app.getByTestId('filter-chip')).toHaveText([
    'Lyon',
    app.translate('age.over25'),
    app.translate('level.advanced'),
  ]);
  await app.openTab('favourites');
  await expect.poll(() => app.listSheetIds()).toEqual(['doctor']);
  expect(await readStorage(page)).toHaveProperty('profile', profile);
});

test('the next person inherits no choice and no hand-out', async ({ app, page }) => {
  await app.startMeeting(PERSON);
  await prepareHandout(app, SHEET_IDS);

  await app.tapButton('meeting.nextPerson');

  await expect(app.getControl('button', 'meeting.start')).toBeDisabled();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.submitMeetingForm({ language: 'uk' });
  await app.openHandout();
  await expect(app.getMessage('handout.emptyTitle')).toBeVisible();
});

test('"Undo" after "Next person" brings the hand-out back', async ({ app }) => {
  await app.startMeeting(PERSON);
  await prepareHandout(app, SHEET_IDS);
  await app.tapButton('meeting.nextPerson');

  await app.tapButton('action.undo');

  await expect.poll(() => app.listSheetIds()).toEqual(SHEET_IDS);
});

test('a meeting and its hand-out survive a reload', async ({ app, page }) => {
  await app.startMeeting(PERSON);
  await prepareHandout(app, SHEET_IDS);
  await app.waitUntilStored('"sheetId":"social-housing-appeal"');

  await page.reload();

  await app.openHandout();
  await expect.poll(() => app.listSheetIds()).toEqual(SHEET_IDS);
});

import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/qrCode';
import { fetchSheet, getServerUrl } from './support/server';
import { matchSubstring, stripDirectionMarks } from './support/text';

const SUPPORTER = { language: 'fr', city: 'Lille' };
const LOCAL_SHEET_ID = 'town-social-service--lille';
const MEETINGS = [
  {
    needId: 'find-french-class',
    person: { language: 'ps', city: 'Roubaix', age: 'under18', level: 'none' },
  },
  {
    needId: 'get-paperwork-help',
    person: { language: 'uk', city: "Villeneuve-d'Ascq", age: 'over25' },
  },
  {
    needId: 'find-french-class',
    person: { language: 'ti', city: 'Dunkerque', age: '18to25', level: 'advanced' },
  },
];

/** Holds the meetings in a row, and returns what each one's Results and first sheet showed. */
async function recordMeetings(app) {
  const [showAllLabel] = app.translate('results.showAll', { total: '#' }).split('#');
  const showAllButtons = app.page.getByRole('button', { name: showAllLabel });
  const records = [];
  await app.tapButton('meeting.title');
  for (const { needId, person } of MEETINGS) {
    await app.submitMeetingForm(person);
    await app.openNeed(needId);
    await app.getCards().first().waitFor();
    while ((await showAllButtons.count()) > 0) await showAllButtons.first().tap();
    const headings = await app.page.getByRole('heading').allTextContents();
    const cards = await app.getCards().allTextContents();
    const sheetIds = await app.listSheetIds();
    await app.openSheet(sheetIds[0]);
    const body = stripDirectionMarks(await app.getSheetBody().textContent());
    records.push({ headings, sheetIds, cards, body });
    await app.openHandout();
    await app.tapButton('meeting.nextPerson');
  }
  return records;
}

async function keepGuideAndGoOffline(app) {
  await app.completeOnboarding(SUPPORTER);
  await app.openTab('me');
  await app.tapButton('guide.keep');
  await expect(app.getMessage('guide.kept')).toBeVisible();
  await app.goOffline();
  await app.launch();
}

async function prepareHandout(app) {
  await app.startMeeting({ language: 'ar' });
  await app.openNeed('get-paperwork-help');
  await app.addToHandout(LOCAL_SHEET_ID);
  await app.openHandout();
}

test.describe('with the guide kept and the API unreachable', () => {
  test('three meetings in a row give the same Results and sheets as online', async ({
    app,
    browser,
  }) => {
    const onlineApp = new AppDriver(await browser.newPage());
    await onlineApp.completeOnboarding(SUPPORTER);
    const expectedRecords = await recordMeetings(onlineApp);
    await onlineApp.page.close();
    await keepGuideAndGoOffline(app);

    expect(await recordMeetings(app)).toEqual(expectedRecords);
  });

  test('the hand-out’s QR code holds its link', async ({ app }) => {
    await keepGuideAndGoOffline(app);

    await prepareHandout(app);

    const link = await decodeQrCode(app.getControl('img', 'sheet.qrCode'));
    expect(link).toBe(`${getServerUrl()}/s/${LOCAL_SHEET_ID}?lang=ar`);
  });

  test('the hand-out’s message holds both titles, the address, the phone and the link', async ({
    app,
    sharedMessages,
  }) => {
    const { translations, contact, organiser } = await fetchSheet(LOCAL_SHEET_ID);
    await keepGuideAndGoOffline(app);
    await prepareHandout(app);
    await expect(app.getControl('button', 'handout.send')).toBeVisible();
    await expect(app.getCard(LOCAL_SHEET_ID)).toContainText(organiser);

    await app.tapButton('handout.send');

    await expect.poll(() => sharedMessages).toHaveLength(1);
    for (const text of [
      translations.ar.title,
      translations.fr.title,
      contact.address,
      contact.phone,
    ]) {
      expect(sharedMessages[0]).toMatch(matchSubstring(text));
    }
    expect(sharedMessages[0].split('\n')).toContain(
      `${getServerUrl()}/s/${LOCAL_SHEET_ID}?lang=ar`,
    );
  });

  test('search finds titles and says that its results are offline', async ({ app }) => {
    await keepGuideAndGoOffline(app);

    await app.searchGuide('logement social');

    await expect(app.getCard('social-housing')).toBeVisible();
    await expect(app.getMessage('search.offline')).toBeVisible();
  });

  test('looking for a city of another department says that it needs internet', async ({ app }) => {
    await keepGuideAndGoOffline(app);

    await app.getValueButton('field.city').tap();
    await app.getControl('textbox', 'city.fieldLabel').fill('Toulouse');

    await expect(app.getMessage('city.offline')).toBeVisible();
  });

  test('"Ignore filters" says that other departments need internet', async ({ app }) => {
    await keepGuideAndGoOffline(app);
    await app.openNeed('get-paperwork-help');

    await app.getControl('switch', 'results.ignoreFilters').tap();

    await expect(app.getMessage('status.partial')).toBeVisible();
  });
});

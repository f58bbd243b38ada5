import { expect, test } from './support/fixtures';
import { getAppUrl, getServerUrl, readStoredEventNames } from './support/server';
import { readStorage } from './support/storage';

/** What the content routes take. None of them identifies a person, a device or a position. */
const CONTENT_PARAMETERS = /^(themeId|needId|ids|q|lang|city|dept|age|level|scope|limit|offset)$/;
/** What Chromium itself adds to any request. */
const BROWSER_HEADERS = /^(accept(-.+)?|connection|host|origin|sec-.+|user-agent)$/;

test.use({ geolocation: { latitude: 48.89271, longitude: 2.34863 }, permissions: ['geolocation'] });

function listEventBatches(requests) {
  return requests
    .filter(request => request.method() === 'POST')
    .map(request => request.postDataJSON());
}

async function toggleConsent(app) {
  await app.openTab('me');
  await app.tapButton('page.data');
  await app.getControl('switch', 'consent.label').tap();
  await app.tapButton('action.back');
}

async function searchAndStarSheet(app) {
  await app.searchGuide('doctor');
  await app.openSheet('doctor');
  await app.starOpenSheet();
}

test('with consent off, no request carries an identifier or coordinates or goes to another host', async ({
  app,
  requests,
}) => {
  await app.completeOnboarding({ language: 'en', age: '18to25', level: 'beginner' });
  await app.openTab('me');
  await app.getValueButton('field.city').tap();
  await app.tapButton('city.useLocation');
  await app.getCityOption('Paris 18e').tap();
  await searchAndStarSheet(app);
  await app.openTab('explore');
  await app.startMeeting({ language: 'ti' });
  await app.openNeed('get-paperwork-help');
  await app.openSheet('paperwork-help');

  const origins = new Set(requests.map(request => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([getAppUrl(), getServerUrl()]));
  for (const request of requests.filter(request => request.url().startsWith(getServerUrl()))) {
    const { pathname, search, searchParams } = new URL(request.url());
    const headerNames = Object.keys(await request.allHeaders());
    expect(request.method()).toBe('GET');
    expect(pathname + search).not.toMatch(/\d\.\d|[0-9a-f]{16}/);
    expect([...searchParams.keys()].filter(name => !CONTENT_PARAMETERS.test(name))).toEqual([]);
    expect(headerNames.filter(name => !BROWSER_HEADERS.test(name))).toEqual([]);
  }
});

test.describe('with consent on', () => {
  test.beforeEach(async ({ app, requests }) => {
    await app.completeOnboarding({ language: 'en', city: 'Lyon' });
    await toggleConsent(app);
    await searchAndStarSheet(app);
    await expect
      .poll(() => JSON.stringify(listEventBatches(requests)))
      .toContain('favourite_added');
  });

  test('events reach the server’s database', async ({ requests }) => {
    const [{ installId }] = listEventBatches(requests);

    await expect
      .poll(() => readStoredEventNames(installId))
      .toEqual(expect.arrayContaining(['search_completed', 'sheet_opened', 'favourite_added']));
  });

  test('events hold no search text, sheet id or city', ({ requests }) => {
    const events = listEventBatches(requests).flatMap(batch => batch.events);

    expect(JSON.stringify(events)).not.toMatch(/doctor|Lyon|69123/);
  });

  test('withdrawing consent erases the install id from the device', async ({
    app,
    page,
    requests,
  }) => {
    const [{ installId }] = listEventBatches(requests);
    await app.waitUntilStored(installId);

    await toggleConsent(app);

    await expect.poll(async () => JSON.stringify(await readStorage(page))).not.toContain(installId);
  });
});

import { expect, test } from './support/fixtures';
import { fetchSheet } from './support/server';

/** Its address is a postal code and a town, with no street. */
const SHEET_ID = 'french-class-parents--anne-frank';

/** Taps a link of the contact card, and returns the URL that it would have opened. */
async function captureOpenedUrl(app, labelKey) {
  const openedUrls = await app.page.evaluateHandle(() => {
    const urls = [];
    window.open = url => urls.push(url);
    return urls;
  });
  await app.getControl('link', labelKey).tap();
  await expect.poll(() => openedUrls.jsonValue()).toHaveLength(1);
  return decodeURIComponent((await openedUrls.jsonValue())[0]);
}

test('"Directions" leads to the place’s coordinates when its address has no street', async ({
  app,
}) => {
  const { lat, lng } = await fetchSheet(SHEET_ID);
  await app.launch(`/s/${SHEET_ID}?lang=fr`);

  const url = await captureOpenedUrl(app, 'contact.directions');

  expect(url).toContain(`${lat},${lng}`);
});

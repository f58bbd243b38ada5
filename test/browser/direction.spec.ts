import { buildTranslation } from '../fixtures/builders';
import { expect, test } from './support/fixtures';
import { getAppUrl, getServerUrl, importSheet } from './support/server';
import { readVisualOrder } from './support/text';

// The 01 99 00 range is reserved for fiction.
const SAMPLES = {
  'a phone number in the summary': '01 99 00 12 34',
  'a phone number in the body': '+33 1 99 00 56 78',
  'an address in the body': '12 rue des Lilas, 69003 Lyon',
  'the contact’s phone number': '01 99 00 43 21',
  'the contact’s address': '8 rue Neuve, 69001 Lyon',
};
const [summaryPhone, bodyPhone, bodyAddress, phone, address] = Object.values(SAMPLES);

let sheetId;

// One worker runs this file, so that the sheet is imported once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const ar = buildTranslation({
    title: 'دروس الفرنسية',
    summary: `هاتف ${summaryPhone}`,
    body: `## للتواصل\n\nهاتف ${bodyPhone}\n\nفي ${bodyAddress}`,
  });
  sheetId = await importSheet({
    translations: { fr: buildTranslation(), ar },
    contact: { phone, address },
  });
});

for (const [surface, getOrigin] of [
  ['in the app', getAppUrl],
  ['on the shared page', getServerUrl],
]) {
  test(`${surface}, an Arabic sheet draws phone groups and addresses in order`, async ({
    page,
  }) => {
    await page.goto(`${getOrigin()}/s/${sheetId}?lang=ar`);

    await expect(page.getByText('دروس الفرنسية')).toHaveCSS('direction', 'rtl');
    await page.evaluate(() => document.fonts.ready);
    for (const [description, text] of Object.entries(SAMPLES)) {
      expect(await readVisualOrder(page.getByText(text)), description).toBe(text);
    }
  });
}

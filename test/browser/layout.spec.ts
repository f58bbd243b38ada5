import { LANGUAGES } from '../../domain/languages';
import { expect, test } from './support/fixtures';
import { listLayoutFaults } from './support/layoutFaults';
import { collectFaults, TOURS } from './support/tours';

test.use({ viewport: { width: 320, height: 568 } });

for (const language of LANGUAGES) {
  test.describe(`in ${language} at 320 px, content fits and controls are 48 points`, () => {
    for (const [tourName, startTour] of Object.entries(TOURS)) {
      test(tourName, async ({ app, page }) => {
        const faults = await collectFaults(startTour(app, language), () => listLayoutFaults(page));
        expect(faults).toEqual([]);
      });
    }
  });
}

test('the layout inspection reports each kind of fault', async ({ page }) => {
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <p style="width: 400px">wide</p>
    <p style="width: 20px; overflow: hidden">truncated</p>
    <p style="height: 4px; overflow: hidden">cropped</p>
    <p style="width: 20px">overflowing</p>
    <p style="width: 30px; overflow-wrap: break-word">unhyphenated</p>
    <button style="width: 48px; height: 40px">OK</button>`);

  expect(await listLayoutFaults(page)).toEqual([
    '<p> "wide" extends past the screen',
    '<p> "truncated" is clipped or scrolls sideways',
    '<p> "cropped" is clipped vertically',
    '<p> "overflowing" has text outside its box',
    '<p> "unhyphenated" splits a word over two lines',
    '<button> "OK" is a target of 48x40',
  ]);
});

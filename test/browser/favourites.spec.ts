import { expect, test } from './support/fixtures';

const MOVE_COUNT = 10;

/** Drags a finger across the element. Playwright's own touchscreen can only tap. */
async function swipeHorizontally(locator, distance) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const startX = box.x + (box.width - distance) / 2;
  const y = box.y + box.height / 4;
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= MOVE_COUNT; step++) {
    await dispatchTouch('touchMove', [{ x: startX + (distance * step) / MOVE_COUNT, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

for (const [language, side, sign] of [
  ['en', 'left', -1],
  ['ar', 'right', 1],
]) {
  test.describe(`in ${language}`, () => {
    test.beforeEach(async ({ app }) => {
      await app.completeOnboarding({ language });
      await app.openNeed('find-social-housing');
      for (const sheetId of ['social-housing', 'social-housing-appeal']) {
        await app.openSheet(sheetId);
        await app.starOpenSheet();
        await app.tapButton('action.back');
      }
      await app.openTab('favourites');
      await expect(app.getControl('button', 'action.remove')).toHaveCount(2);
    });

    test(`a swipe to the ${side} removes that favourite and opens no sheet`, async ({ app }) => {
      await swipeHorizontally(app.getCard('social-housing'), sign * 220);

      await expect.poll(() => app.listSheetIds()).toEqual(['social-housing-appeal']);
      await expect(app.getControl('heading', 'tabs.favourites')).toBeVisible();
    });

    test(`a short swipe to the ${side} neither removes nor opens the sheet`, async ({ app }) => {
      await swipeHorizontally(app.getCard('social-housing'), sign * 60);

      // The other row's removal is processed after whatever the swipe caused.
      const name = app.translate('action.remove');
      await app.getCard('social-housing-appeal').getByRole('button', { name, exact: true }).click();
      await expect.poll(() => app.listSheetIds()).toEqual(['social-housing']);
    });
  });
}

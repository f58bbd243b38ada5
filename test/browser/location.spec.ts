import { expect, test } from './support/fixtures';
import { readStorage } from './support/storage';

test.use({ geolocation: { latitude: 48.89271, longitude: 2.34863 }, permissions: ['geolocation'] });

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.chooseAppLanguage('ti');
  await app.tapButton('city.useLocation');
});

test('"Use my location" in Paris 18e offers that arrondissement first', async ({ page }) => {
  await expect(page.getByRole('button', { name: /\d/ }).first()).toContainText('Paris 18e');
});

test('confirming the located city stores its code and not the position', async ({ app, page }) => {
  await app.getCityOption('Paris 18e').tap();

  await app.waitUntilStored('"cityCode":"75118"');
  expect(JSON.stringify(await readStorage(page))).not.toMatch(/48\.8927|2\.3486/);
});

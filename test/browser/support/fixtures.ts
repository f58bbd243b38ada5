import { test as base, expect, type Page, type Request } from '@playwright/test';
import { AppDriver } from './AppDriver';

interface Fixtures {
  /** The app, freshly installed and not yet launched. An uncaught error in it fails the test. */
  app: AppDriver;
  /** Someone else's phone: a browser with no stored data and no JavaScript. */
  recipientPage: Page;
  /** The texts handed to the system share sheet. */
  sharedMessages: string[];
  /** Every request that the app makes. */
  requests: Request[];
}

export const test = base.extend<Fixtures>({
  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },

  recipientPage: async ({ browser }, use) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await use(await context.newPage());
    await context.close();
  },

  sharedMessages: async ({ page }, use) => {
    const messages: string[] = [];
    await page.exposeFunction('recordShare', ({ text }) => messages.push(text));
    await page.addInitScript(() => (navigator.share = data => window.recordShare(data)));
    await use(messages);
  },

  requests: async ({ context }, use) => {
    const requests: Request[] = [];
    context.on('request', request => requests.push(request));
    await use(requests);
  },
});

export { expect };

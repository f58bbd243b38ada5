import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { getRunPath } from './test/browser/support/runDirectory';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/launchJalon.ts',
  // Pass `--output test-results` to keep the screenshots of failed tests.
  outputDir: getRunPath('output'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // These timeouts only end a test that hangs: they must hold on a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'fr-FR',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Sheets link to real websites, which no test may reach.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        // Chromium would render two address bar pop-ups per test. This switch replaces Playwright's
        // own, so it repeats the two features from that list that affect input and context closing.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding,DestroyProfileOnBrowserClose',
      ],
    },
  },
});

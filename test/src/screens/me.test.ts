import { screen } from '@testing-library/react-native';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import uk from '../../../assets/strings/uk.json';
import { launchApp, LYON } from '../../support/app';
import { getHeading, getLayoutDirection } from '../../support/queries';
import {
  chooseOption,
  keepGuide,
  openTab,
  pressButton,
  startMeeting,
  typeText,
} from '../../support/user';

test('a resource page with no translation shows the French and says so', async () => {
  await launchApp({ profile: { ...LYON, language: 'uk' } });
  await openTab(uk.tabs.me);
  await pressButton(uk.page.legal);

  expect(screen.getByText('Éditeur fictif.')).toBeOnTheScreen();
  expect(screen.getByText(uk.notice.untranslated)).toBeOnTheScreen();
});

test('the kept guide can be removed after a move to another department', async () => {
  const { storage } = await launchApp({ profile: LYON });
  await keepGuide();
  await pressButton(/Lyon/);
  await typeText(en.city.fieldLabel, 'Lille');
  await pressButton(/Nord/);
  await pressButton(en.action.remove);

  expect(storage.listKeys('guide')).toEqual([]);
});

describe('a switch to Arabic', () => {
  async function switchToArabic() {
    await openTab(en.tabs.me);
    await pressButton(/English/);
    await chooseOption('العربية');
  }

  test('reaches a screen that is open in another tab', async () => {
    await launchApp();
    await switchToArabic();
    await openTab(ar.tabs.explore);

    expect(getHeading(ar.home.title)).toBeOnTheScreen();
    expect(getLayoutDirection(screen.getByRole('button', { name: ar.meeting.title }))).toBe('rtl');
  });

  test('mirrors the tab bar', async () => {
    await launchApp();
    await switchToArabic();

    expect(getLayoutDirection(screen.getByRole('tab', { name: ar.tabs.me }))).toBe('rtl');
  });

  test('mirrors the meeting bar', async () => {
    await launchApp();
    await startMeeting('Українська');
    await switchToArabic();

    expect(getLayoutDirection(screen.getByRole('button', { name: ar.meeting.end }))).toBe('rtl');
  });
});

import { screen } from '@testing-library/react-native';
import en from '../../../assets/strings/en.json';
import uk from '../../../assets/strings/uk.json';
import { launchApp, LYON } from '../../support/app';
import { keepGuide, openTab, pressButton, typeText } from '../../support/user';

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

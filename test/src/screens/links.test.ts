import { screen } from '@testing-library/react-native';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import uk from '../../../assets/strings/uk.json';
import { launchApp, LYON } from '../../support/app';
import { getHeading, listSheetIds } from '../../support/queries';
import { changeAppState, receiveLink } from '../../support/system';
import { clearAll, openResults, pressButton, startMeeting } from '../../support/user';

const LILLE_LINK = 'https://jalon.example/s/class-lille?lang=ar';
const LILLE_TITLE = 'درس صباحي في ليل';

describe('a shared link opens its sheet', () => {
  test('with the app closed', async () => {
    await launchApp({ initialUrl: LILLE_LINK });

    expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();
  });

  test('when a fragment follows its language', async () => {
    await launchApp({ initialUrl: `${LILLE_LINK}#sheet-1` });

    expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();
  });

  test('with the app in the background', async () => {
    await launchApp();
    await changeAppState('background');
    await receiveLink(LILLE_LINK);
    await changeAppState('active');

    expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();
  });

  test('with the app in front, on the sheet of another link', async () => {
    await launchApp({ initialUrl: 'https://jalon.example/s/diploma?lang=en' });
    await receiveLink(LILLE_LINK);

    expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();
  });

  test('before onboarding, to which Back leads', async () => {
    await launchApp({ profile: null, initialUrl: LILLE_LINK });
    expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();

    await pressButton(ar.action.back);
    expect(getHeading('Choose your language')).toBeOnTheScreen();
  });
});

test('a link to a Lille sheet in Arabic leaves a Ukrainian profile in Lyon unchanged', async () => {
  const { storage } = await launchApp({ profile: { ...LYON, language: 'uk' } });
  const storedProfile = storage.values.get('profile');
  await receiveLink(LILLE_LINK);
  expect(getHeading(LILLE_TITLE)).toBeOnTheScreen();

  await pressButton(uk.action.back);
  expect(getHeading(uk.home.title)).toBeOnTheScreen();
  expect(storage.values.get('profile')).toBe(storedProfile);
});

test('Back returns to the screen that the link interrupted', async () => {
  await launchApp();
  await openResults('find-home');
  await receiveLink(LILLE_LINK);
  await pressButton('Back');

  expect(getHeading('Find a home')).toBeOnTheScreen();
});

test('a hand-out link lists its sheets, and says that one is withdrawn', async () => {
  await launchApp({
    initialUrl: 'https://jalon.example/s/diploma,class-archived,class-lille?lang=en',
  });

  expect(listSheetIds()).toEqual(['diploma', 'class-lille']);
  expect(screen.getByText(en.sheet.unavailableInLink)).toBeOnTheScreen();
});

test('a link with an invalid id says so and requests no sheet', async () => {
  const { network } = await launchApp({ initialUrl: 'https://jalon.example/s/a%20b?lang=en' });

  expect(getHeading(en.sharedPage.invalidLink)).toBeOnTheScreen();
  expect(network.listArguments('getSheet')).toEqual([]);
});

test.each(['a%20b', 'class-archived'])(
  '"Close" leads from the dead link /s/%s to Home',
  async ids => {
    await launchApp({ initialUrl: `https://jalon.example/s/${ids}?lang=en` });
    await pressButton('Close');

    expect(getHeading(en.home.title)).toBeOnTheScreen();
  },
);

test('the link that launched the app does not open again after "Clear all"', async () => {
  await launchApp({ initialUrl: LILLE_LINK });
  await pressButton('Back');
  await clearAll();

  expect(getHeading('Choose your language')).toBeOnTheScreen();
});

test('a link that is already open is returned to, without reordering the stack', async () => {
  await launchApp({ initialUrl: LILLE_LINK });
  await receiveLink('https://jalon.example/s/diploma?lang=en');
  await receiveLink(LILLE_LINK);
  await pressButton(en.action.back);

  expect(getHeading(en.home.title)).toBeOnTheScreen();
});

test('the meeting bar stays on screen over a link', async () => {
  await launchApp({ profile: LYON });
  await startMeeting('العربية');
  await receiveLink(LILLE_LINK);

  expect(screen.getByTestId('meeting-bar')).toBeOnTheScreen();
});

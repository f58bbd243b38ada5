import { screen } from '@testing-library/react-native';
import en from '../../../assets/strings/en.json';
import uk from '../../../assets/strings/uk.json';
import * as themeIcons from '../../../src/components/themeIcons';
import { createFakeServices } from '../../fakes/services';
import { launchApp, LYON_BEGINNER } from '../../support/app';
import { getHeading, getToastMessage } from '../../support/queries';
import { chooseOption, pressButton } from '../../support/user';

describe('a render error', () => {
  let consoleSpy;
  let failingFunction;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    failingFunction = jest.spyOn(themeIcons, 'getThemeIcon').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  });

  afterEach(() => {
    consoleSpy.mockRestore();
    failingFunction.mockRestore();
  });

  test('shows a translated recovery screen, from which the app starts again', async () => {
    await launchApp({ profile: { language: 'uk' } });
    expect(getHeading(uk.status.crashTitle)).toBeOnTheScreen();

    failingFunction.mockRestore();
    await pressButton(uk.action.retry);
    expect(screen.getByRole('button', { name: 'Житло' })).toBeOnTheScreen();
  });

  test('is reported without its message', async () => {
    const { monitoring } = await launchApp({ profile: { analyticsConsent: true } });

    expect(monitoring.listEvents().at(-1)).toEqual({ name: 'render_failed' });
  });
});

test('a profile change that cannot be saved is shown', async () => {
  const { storage } = await launchApp({ profile: LYON_BEGINNER });
  storage.capacity = 0;
  await pressButton('Age, 18–25');
  await chooseOption('26+');

  expect(getToastMessage()).toBe(en.status.saveFailed);
});

test('"Try again" loads Home once the network is back', async () => {
  const services = createFakeServices();
  services.network.mode = 'offline';
  await launchApp({ services });
  services.network.mode = 'online';
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Housing' })).toBeOnTheScreen();
});

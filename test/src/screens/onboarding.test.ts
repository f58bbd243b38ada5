import { fireEvent, screen } from '@testing-library/react-native';
import { I18nManager, Keyboard, ScrollView } from 'react-native';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import ti from '../../../assets/strings/ti.json';
import uk from '../../../assets/strings/uk.json';
import { createFakeServices } from '../../fakes/services';
import { launchApp, restartApp } from '../../support/app';
import {
  getFocusedFieldLabel,
  getHeading,
  getLayoutDirection,
  getTextContent,
} from '../../support/queries';
import { chooseOption, pressButton, typeText } from '../../support/user';

const VILLEURBANNE_POSITION = { lat: 45.771234, lng: 4.889876 };

async function launchFreshInstall(deviceLanguageTag) {
  return launchApp({ services: { ...createFakeServices(), deviceLanguageTag }, profile: null });
}

async function openCityStep(positionResult) {
  const services = await launchFreshInstall('en-GB');
  services.location.result = positionResult;
  await pressButton('Skip');
  return services;
}

test.each([
  ['open', [[{ y: 180 }]]],
  ['closed', []],
])(
  'when cities appear with the keyboard %s, the scroll calls are %j',
  async (state, expectedCalls) => {
    await openCityStep(VILLEURBANNE_POSITION);
    const field = screen.getByLabelText(en.city.fieldLabel);
    fireEvent(field, 'layout', { nativeEvent: { layout: { y: 180 } } });
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(state === 'open');
    fireEvent(field, 'contentSizeChange', 390, 1200);

    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual(expectedCalls);
  },
);

test('the age step does not scroll while the keyboard is still closing', async () => {
  await openCityStep(VILLEURBANNE_POSITION);
  await pressButton('Skip');
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  fireEvent(getHeading(en.onboarding.title.age), 'contentSizeChange', 390, 1200);
  isVisible.mockRestore();

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('keeps the four answers across a restart', async () => {
  const services = await launchFreshInstall('fr-FR');
  await chooseOption('English');
  await typeText('City name or postal code', '۶۹۱۰۰');
  await pressButton('Villeurbanne');
  await chooseOption('18–25');
  await chooseOption('Beginner');
  await restartApp(services);

  const chipLabels = screen.getAllByTestId('filter-chip').map(getTextContent);
  expect(chipLabels).toEqual(['Villeurbanne', '18–25', 'Beginner']);
});

test.each([
  ['uk-UA', uk.onboarding.title.language],
  ['de-DE', 'Choisissez votre langue'],
])('starts in the device language %s, else in French', async (deviceLanguageTag, title) => {
  await launchFreshInstall(deviceLanguageTag);

  expect(getHeading(title)).toBeOnTheScreen();
});

describe('direction', () => {
  test.each([
    ['العربية', 'rtl', ar.onboarding.title.city],
    ['ትግርኛ', 'ltr', ti.onboarding.title.city],
  ])('the step after choosing %s is already %s', async (languageName, direction, title) => {
    await launchFreshInstall('fr-FR');
    await chooseOption(languageName);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(getLayoutDirection(screen.getByRole('progressbar'))).toBe(direction);
  });

  describe('on a system in Arabic', () => {
    test.each([
      ['Français', 'ltr'],
      ['العربية', 'rtl'],
    ])('the app in %s is %s', async (languageName, direction) => {
      const systemDirection = jest.replaceProperty(I18nManager, 'isRTL', true);
      const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
      await launchFreshInstall('ar-SY');
      await chooseOption(languageName);
      systemDirection.restore();

      expect(getLayoutDirection(screen.getByRole('progressbar'))).toBe(direction);
      expect(allowRTL).toHaveBeenLastCalledWith(direction === 'rtl');
    });
  });
});

describe('Use my location', () => {
  test('keeps the confirmed city, and neither stores nor sends the position', async () => {
    const { storage, network } = await openCityStep({
      status: 'located',
      position: VILLEURBANNE_POSITION,
    });
    await pressButton('Use my location');
    await pressButton('Villeurbanne');

    expect(storage.values.get('profile')).toContain('"cityCode":"69266"');
    expect(storage.dumpContents() + JSON.stringify(network.calls)).not.toMatch(/45\.77|4\.88/);
  });

  test.each([
    ['far from France', { status: 'located', position: { lat: 34.53, lng: 69.17 } }],
    ['with no position', { status: 'unavailable' }],
  ])('focuses the manual field %s', async (_, positionResult) => {
    await openCityStep(positionResult);
    await pressButton('Use my location');

    expect(getFocusedFieldLabel()).toBe('City name or postal code');
    expect(screen.queryByText(en.city.nearby)).not.toBeOnTheScreen();
  });

  test('is not offered again after a refusal', async () => {
    const services = await openCityStep({ status: 'denied' });
    await pressButton('Use my location');
    await restartApp(services);
    await pressButton('Skip');

    expect(getHeading('Where do you live?')).toBeOnTheScreen();
    expect(screen.queryByText('Use my location')).not.toBeOnTheScreen();
    expect(services.location.requestCount).toBe(1);
  });

  test('works when the city table changed after an interrupted download', async () => {
    const { contentApi, network } = await openCityStep({
      status: 'located',
      position: VILLEURBANNE_POSITION,
    });
    network.onCall = ({ argument }) => (network.mode = argument === 0 ? 'online' : 'offline');
    await pressButton('Use my location');
    network.onCall = undefined;
    network.mode = 'online';
    contentApi.cityTableVersion = '2';
    await pressButton('Use my location');

    expect(screen.getByText('Villeurbanne')).toBeOnTheScreen();
  });
});

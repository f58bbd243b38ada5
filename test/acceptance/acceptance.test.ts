import { screen } from '@testing-library/react-native';
import ar from '../../assets/strings/ar.json';
import ti from '../../assets/strings/ti.json';
import { createFakeServices } from '../fakes/services';
import { launchApp, LYON_BEGINNER, restartApp } from '../support/app';
import {
  getFocusedFieldLabel,
  getHeading,
  getLayoutDirection,
  getSheetCard,
  getToastMessage,
  listSheetIds,
} from '../support/queries';
import {
  chooseOption,
  clearAll,
  openResults,
  openSheet,
  openTab,
  pressButton,
  returnToHome,
  searchGuide,
} from '../support/user';

async function skipSteps(stepCount, label = 'Skip') {
  for (let index = 0; index < stepCount; index++) await pressButton(label);
}

test('1. Fresh install, onboarding in Arabic, all steps skipped → Home shows themes in Arabic with right-to-left layout and no filter chips', async () => {
  await launchApp({ profile: null });
  await chooseOption('العربية');
  await skipSteps(3, ar.action.skip);

  for (const name of ['تعلم الفرنسية', 'السكن', 'الأنشطة والثقافة']) {
    expect(getLayoutDirection(screen.getByRole('button', { name }))).toBe('rtl');
  }
  expect(screen.queryByTestId('filter-chip')).not.toBeOnTheScreen();
});

test('2. Profile city Lyon, age 18–25, level beginner; open Learning French → a need → only national, Rhône or Lyon sheets appear, and none is limited to advanced level', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await openResults('find-class');

  expect(listSheetIds()).toEqual(['class-lyon', 'class-rhone', 'class-online']);
});

test('3. Profile in Tigrinya, open a sheet with no Tigrinya translation → French text appears with the "Not yet translated" banner', async () => {
  await launchApp({ profile: { language: 'ti' } });
  await openSheet('social-housing', 'ti');

  expect(getHeading('Demander un logement social')).toBeOnTheScreen();
  expect(screen.getByText('Apportez la lettre de la CAF.')).toBeOnTheScreen();
  expect(screen.getByText(ti.notice.untranslated)).toBeOnTheScreen();
});

test('4. Online, language English: search "hosing" → housing sheets appear in the results', async () => {
  await launchApp();
  await searchGuide('hosing');

  expect(listSheetIds()).toEqual(['social-housing', 'emergency-housing']);
});

test('5. Search "a" → no request is sent and the hint "Type at least 2 letters" appears', async () => {
  const { network } = await launchApp();
  await searchGuide('a');

  expect(network.listArguments('searchSheets')).toEqual([]);
  expect(screen.getByText('Type at least 2 letters')).toBeOnTheScreen();
});

test('6. Star a sheet, turn on airplane mode, open Favourites → the sheet is listed and opens in full', async () => {
  const services = await launchApp();
  await openSheet('social-housing');
  await pressButton('Add to favourites');
  services.network.mode = 'offline';
  // With no cache and no state in memory, only the favourite's snapshot can supply the text.
  await services.storage.removeMany(services.storage.listKeys('cache'));
  await restartApp(services);
  await openTab('Favourites');
  await pressButton('Apply for social housing');

  expect(screen.getByText('A cheaper home.')).toBeOnTheScreen();
  expect(screen.getByText('Bring the letter from the CAF.')).toBeOnTheScreen();
});

test('7. Favourite a sheet, archive it in the database, refresh → the item shows "No longer available" and can be removed', async () => {
  const { contentApi } = await launchApp();
  await openSheet('social-housing');
  await pressButton('Add to favourites');
  contentApi.updateSheet('social-housing', { status: 'archived' });
  await openTab('Favourites');
  await pressButton('Refresh');

  const card = getSheetCard('social-housing');
  expect(card.getByText('No longer available')).toBeOnTheScreen();
  expect(card.getByRole('button')).toHaveAccessibleName('Remove');
  await pressButton('Remove');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('8. Onboarding, tap "Use my location" and deny permission → the manual city field gets focus and no error appears', async () => {
  const { location } = await launchApp({ profile: null });
  location.result = { status: 'denied' };
  await chooseOption('English');
  expect(getFocusedFieldLabel()).toBeUndefined();
  await pressButton('Use my location');

  expect(getFocusedFieldLabel()).toBe('City name or postal code');
  expect(getToastMessage()).toBeUndefined();
});

test('9. Open Me, tap "Share the app" → the system share sheet opens with the store link text', async () => {
  const { share } = await launchApp();
  await openTab('Me');
  await pressButton('Share the app');

  expect(share.messages).toEqual([expect.stringContaining('\nhttps://store.example/jalon')]);
});

test('10. Me, Clear all, confirm → onboarding appears and Favourites is empty', async () => {
  await launchApp();
  await openSheet('social-housing');
  await pressButton('Add to favourites');
  await clearAll();

  expect(getHeading('Choose your language')).toBeOnTheScreen();
  await skipSteps(4);
  await openTab('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('11. Fresh install, airplane mode → Home shows the no-connection message and a working Favourites tab', async () => {
  const services = createFakeServices();
  services.network.mode = 'offline';
  await launchApp({ services, profile: null });
  await skipSteps(4);

  expect(screen.getByText('No connection – your favourites are still available')).toBeOnTheScreen();
  await openTab('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('12. Analytics consent off, browse several sheets → the monitoring stand-in receives zero events', async () => {
  const { monitoring, network } = await launchApp({ profile: null });
  await skipSteps(4);
  const sheetIds = ['social-housing', 'class-online', 'diploma'];
  for (const sheetId of sheetIds) {
    await openSheet(sheetId);
    await returnToHome();
  }

  expect(network.listArguments('getSheet')).toEqual(sheetIds);
  expect(monitoring.callCount).toBe(0);
});

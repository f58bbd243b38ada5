import { screen } from '@testing-library/react-native';
import en from '../../../assets/strings/en.json';
import { buildNumberedSheets } from '../../fixtures/numberedSheets';
import { launchApp, LYON, LYON_BEGINNER, restartApp } from '../../support/app';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../../support/clock';
import { getSheetCard, getTextContent, getToastMessage, listSheetIds } from '../../support/queries';
import { suspendApp } from '../../support/system';
import {
  chooseOption,
  openResults,
  openTab,
  pressButton,
  searchGuide,
  startMeeting,
} from '../../support/user';

function queryMeetingBar() {
  return screen.queryByTestId('meeting-bar');
}

function addToHandout(sheetId) {
  return pressButton('Add to the hand-out', getSheetCard(sheetId));
}

async function launchArabicMeeting() {
  const services = await launchApp({ profile: LYON });
  await startMeeting('العربية');
  return services;
}

async function prepareHandout(...sheetIds) {
  const services = await launchArabicMeeting();
  await openResults('find-class', 'ar');
  for (const sheetId of sheetIds) await addToHandout(sheetId);
  return services;
}

test('cannot start before a language is chosen', async () => {
  await launchApp();
  await pressButton('Help someone');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('lists the sheets that fit the person, in their language with the French', async () => {
  await launchApp({ profile: { ...LYON, ageBracket: 'over25', frenchLevel: 'advanced' } });
  await startMeeting('العربية', '18–25', 'Beginner');
  await openResults('find-class', 'ar');

  expect(listSheetIds()).toEqual(['class-lyon', 'class-rhone', 'class-online']);
  expect(screen.getByText('ورشة الفرنسية في ليون')).toBeOnTheScreen();
  expect(screen.getByText('Atelier de français à Lyon')).toBeOnTheScreen();
});

test('leaves the supporter’s profile untouched', async () => {
  const { storage } = await launchApp({ profile: LYON_BEGINNER });
  const storedProfile = storage.values.get('profile');
  await startMeeting('ትግርኛ', '0–17');
  await pressButton('City, Lyon');
  await pressButton('Remove this filter');
  await pressButton('End the meeting');

  expect(storage.values.get('profile')).toBe(storedProfile);
  expect(screen.getAllByTestId('filter-chip').map(getTextContent)).toEqual([
    'Lyon',
    '18–25',
    'Beginner',
  ]);
});

test('survives a restart, with its hand-out', async () => {
  const services = await prepareHandout('class-lyon');
  await restartApp(services, 3 * HOUR_MS);
  await pressButton('Hand-out · 1');

  expect(screen.getByText('ورشة الفرنسية في ليون')).toBeOnTheScreen();
});

describe('expiry', () => {
  test.each([
    ['closed', services => restartApp(services, 4 * HOUR_MS)],
    ['in the background', () => suspendApp(4 * HOUR_MS)],
    ['in front', () => advanceTime(4 * HOUR_MS + MINUTE_MS)],
  ])('erases a meeting after four idle hours with the app %s', async (_, waitFourHours) => {
    const services = await launchArabicMeeting();
    await waitFourHours(services);

    expect(queryMeetingBar()).not.toBeOnTheScreen();
    expect(services.storage.listKeys('meeting')).toEqual([]);
  });

  test('closes what the person was reading', async () => {
    await launchArabicMeeting();
    await pressButton('السكن');
    await suspendApp(4 * HOUR_MS);

    expect(screen.getByText(en.home.title)).toBeOnTheScreen();
  });

  test('erases the search text', async () => {
    await launchArabicMeeting();
    await searchGuide('logement');
    await suspendApp(4 * HOUR_MS);
    await openTab('Search');

    expect(screen.queryByDisplayValue('logement')).not.toBeOnTheScreen();
  });

  test('is postponed by a touch', async () => {
    await launchArabicMeeting();
    await suspendApp(3 * HOUR_MS);
    await pressButton('السكن');
    await suspendApp(3 * HOUR_MS);

    expect(queryMeetingBar()).toBeOnTheScreen();
  });

  test('still happens after the clock was set back', async () => {
    await launchArabicMeeting();
    await suspendApp(-365 * 24 * HOUR_MS);
    await suspendApp(4 * HOUR_MS);

    expect(queryMeetingBar()).not.toBeOnTheScreen();
  });
});

describe('"Next person"', () => {
  test('starts with an empty hand-out and search field', async () => {
    await prepareHandout('class-lyon');
    await searchGuide('logement');
    await pressButton('Hand-out · 1');
    await pressButton('Next person');
    await chooseOption('ትግርኛ');
    await pressButton('Start');
    await openTab('Search');

    expect(screen.getByText('Hand-out · 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search the guide')).toHaveDisplayValue('');
  });

  test('can be undone', async () => {
    await prepareHandout('class-lyon');
    await pressButton('Hand-out · 1');
    await pressButton('Next person');
    expect(queryMeetingBar()).not.toBeOnTheScreen();

    await pressButton('Undo');
    expect(listSheetIds()).toEqual(['class-lyon']);
  });
});

describe('the hand-out', () => {
  test('refuses an eleventh sheet', async () => {
    const sheets = buildNumberedSheets(11);
    await launchApp({ sheets });
    await startMeeting('العربية');
    await searchGuide('fiche');
    for (const sheet of sheets) await addToHandout(sheet.id);

    expect(screen.getByText('Hand-out · 10')).toBeOnTheScreen();
    expect(getToastMessage()).toBe(en.handout.full);
  });

  test('sends titles, address, phone and link with no signal', async () => {
    const { network, share } = await prepareHandout('class-lyon', 'class-online');
    network.mode = 'offline';
    await pressButton('Hand-out · 2');
    await pressButton('Send');

    expect(share.messages[0].split('\n')).toEqual([
      '\u200fورشة الفرنسية في ليون',
      '\u2066Atelier de français à Lyon\u2069',
      '\u2066Association Exemple\u2069',
      '\u206612 rue des Lilas, 69100 Villeurbanne\u2069',
      '\u206601 99 00 12 34\u2069',
      '',
      '\u200fدروس عبر الإنترنت',
      '\u2066Cours en ligne\u2069',
      '',
      'https://jalon.example/s/class-lyon,class-online?lang=ar',
    ]);
  });

  test('does not send the address of a withdrawn sheet', async () => {
    const { contentApi, share } = await prepareHandout('class-online');
    contentApi.updateSheet('class-lyon', { status: 'archived' });
    await addToHandout('class-lyon');
    await pressButton('Hand-out · 2');
    await pressButton('Send');

    expect(getSheetCard('class-lyon').getByText('No longer available')).toBeOnTheScreen();
    expect(share.messages[0]).not.toContain('rue des Lilas');
  });
});

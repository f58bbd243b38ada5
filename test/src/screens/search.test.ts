import { screen } from '@testing-library/react-native';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import fr from '../../../assets/strings/fr.json';
import uk from '../../../assets/strings/uk.json';
import { getFixtureSheet } from '../../fixtures/guide';
import { launchApp, LYON_BEGINNER } from '../../support/app';
import { advanceTime, flushUpdates } from '../../support/clock';
import { getSheetCard, getTextContent, listSheetIds } from '../../support/queries';
import {
  chooseOption,
  openSheet,
  openTab,
  pressButton,
  searchGuide,
  typeText,
} from '../../support/user';

const FIELD_LABEL = 'Search the guide';

test('sends one trimmed query, 300 ms after the last keystroke', async () => {
  const { network } = await launchApp();
  await openTab('Search');
  await typeText(FIELD_LABEL, ' hou', 299);
  await typeText(FIELD_LABEL, ' housing ', 299);
  expect(network.listArguments('searchSheets')).toEqual([]);

  await advanceTime(1);
  expect(network.listArguments('searchSheets')).toEqual([{ q: 'housing', lang: 'en' }]);
});

test('a late answer does not replace a newer one', async () => {
  const { network } = await launchApp();
  network.mode = 'hanging';
  await searchGuide('housing');
  network.mode = 'online';
  await typeText(FIELD_LABEL, 'diploma');
  network.releaseResponses();
  await flushUpdates();

  expect(listSheetIds()).toEqual(['diploma']);
});

test('a language switch repeats the query in the new language', async () => {
  await launchApp();
  await searchGuide('logement');
  await openTab('Me');
  await pressButton('Language');
  await chooseOption('Українська');
  await openTab(uk.tabs.search);

  expect(screen.getByDisplayValue('logement')).toBeOnTheScreen();
  expect(screen.getByText('Заява на соціальне житло')).toBeOnTheScreen();
});

test('a sheet that does not fit the profile says why', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await searchGuide('diploma');

  expect(getSheetCard('diploma').getByText('For another French level')).toBeOnTheScreen();
});

test('a glossary term is explained', async () => {
  await launchApp();
  await searchGuide('caf');

  expect(screen.getByText('The office that pays family benefits.')).toBeOnTheScreen();
});

test('a query with no result offers the themes', async () => {
  await launchApp();
  await searchGuide('zzzzzz');
  expect(screen.getByText(en.search.empty)).toBeOnTheScreen();

  await pressButton('Housing');
  expect(screen.getByText('Find a home')).toBeOnTheScreen();
});

describe('highlights', () => {
  test('an Arabic word is one span with its article, so its letters stay joined', async () => {
    const { network } = await launchApp({
      profile: { language: 'ar' },
      favourites: [getFixtureSheet('social-housing')],
    });
    network.mode = 'offline';
    await openTab(ar.tabs.search);
    await typeText(ar.search.fieldLabel, 'سكن');

    expect(screen.getAllByTestId('highlight').map(getTextContent)).toEqual(['السكن']);
  });

  test('overlapping query words leave the title whole', async () => {
    await launchApp({ profile: { language: 'fr' } });
    await openTab(fr.tabs.search);
    await typeText(fr.search.fieldLabel, 'log logement');

    expect(screen.getByText('Demander un logement social')).toBeOnTheScreen();
    expect(screen.getAllByTestId('highlight').map(getTextContent)).toEqual(['logement']);
  });
});

describe('offline', () => {
  async function searchAfterLosingNetwork(text) {
    const { network } = await launchApp();
    await openSheet('social-housing');
    network.mode = 'offline';
    await searchGuide(text);
    return network;
  }

  test('finds the cached sheets only, and labels the results', async () => {
    await searchAfterLosingNetwork('housing');

    expect(listSheetIds()).toEqual(['social-housing']);
    expect(screen.getByText(en.search.offline)).toBeOnTheScreen();
  });

  test('"Try again" asks the server', async () => {
    const network = await searchAfterLosingNetwork('housing');
    network.mode = 'online';
    await pressButton('Try again');

    expect(listSheetIds()).toEqual(['social-housing', 'emergency-housing']);
    expect(screen.queryByText(en.search.offline)).not.toBeOnTheScreen();
  });
});

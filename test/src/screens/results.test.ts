import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import en from '../../../assets/strings/en.json';
import { buildSheet } from '../../fixtures/builders';
import { buildNumberedSheets } from '../../fixtures/numberedSheets';
import { launchApp, LYON, LYON_BEGINNER, restartApp } from '../../support/app';
import { advanceTime, HOUR_MS } from '../../support/clock';
import { getSheetCard, getTextContent, listSheetIds } from '../../support/queries';
import { suspendApp } from '../../support/system';
import { chooseOption, openResults, pressButton, toggleSwitch } from '../../support/user';

test('heads the groups with the city, the department and France', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await openResults('find-class');

  expect(screen.getAllByRole('heading').map(getTextContent)).toEqual([
    'Find a class',
    'In Lyon',
    'In the department: Rhône',
    'All of France',
  ]);
});

test('shows the type, distance and organiser of a sheet', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await openResults('find-class');

  expect(getSheetCard('class-lyon').getByRole('button')).toHaveTextContent(
    /Scheme.*<1 km.*Association Exemple/,
  );
});

test('says how many sheets the filters hide', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await openResults('find-class');

  expect(screen.getByText('5 sheets hidden by the filters')).toBeOnTheScreen();
});

test('"Ignore filters" lists the nearest sheets first', async () => {
  await launchApp({ profile: LYON_BEGINNER });
  await openResults('find-class');
  await toggleSwitch('Ignore filters');

  expect(listSheetIds().slice(0, 3)).toEqual([
    'class-lyon',
    'class-lyon-advanced',
    'class-villeurbanne',
  ]);
  expect(getSheetCard('class-villeurbanne').getByText('4 km')).toBeOnTheScreen();
});

test('with no city, names the town of a local sheet and invites the user to choose one', async () => {
  await launchApp();
  await openResults('practise');

  expect(getSheetCard('cafe-lille').getByText('Lille')).toBeOnTheScreen();
  expect(screen.getByText(en.results.chooseCity)).toBeOnTheScreen();
});

describe('filter chips', () => {
  test('change one filter', async () => {
    await launchApp({ profile: LYON_BEGINNER });
    await openResults('find-class');
    await pressButton('French level, Beginner');
    await chooseOption('Advanced');

    expect(listSheetIds()).toEqual(['class-lyon-advanced', 'class-rhone', 'class-online']);
  });

  test('remove one filter alone', async () => {
    await launchApp({ profile: LYON_BEGINNER });
    await openResults('find-class');
    await pressButton('Age, 18–25');
    await pressButton('Remove this filter');

    expect(listSheetIds()).toEqual(['class-lyon', 'class-rhone', 'class-minors', 'class-online']);
  });
});

describe('a long group', () => {
  const sheets = buildNumberedSheets(130, {
    needIds: ['practise'],
    scope: 'city',
    cityCodes: ['69123'],
  });
  const sheetIds = sheets.map(sheet => sheet.id);

  /** The list is virtualized, so most of its rows are not rendered. */
  function listScrollableIds() {
    const { sections } = screen.UNSAFE_getByType(SectionList).props;
    return sections.flatMap(section => section.data.map(item => item.id));
  }

  /** Rows have no height under Jest, so they all fit once the list knows its own size. */
  async function renderAllRows() {
    const list = screen.UNSAFE_getByType(SectionList).findByType('RCTScrollView');
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
    fireEvent(list, 'contentSizeChange', 390, 800);
    for (let batchIndex = 0; batchIndex < 15; batchIndex++) await advanceTime(50);
  }

  test('shows its first three sheets', async () => {
    await launchApp({ profile: LYON, sheets });
    await openResults('practise');

    expect(listSheetIds()).toEqual(sheetIds.slice(0, 3));
  });

  test('pages through every sheet once, in order', async () => {
    await launchApp({ profile: LYON, sheets });
    await openResults('practise');
    await pressButton('Show all 130');
    expect(listScrollableIds()).toEqual(sheetIds.slice(0, 120));

    await renderAllRows();
    await pressButton('Show more');
    expect(listScrollableIds()).toEqual(sheetIds);
  });
});

describe('"Show national sheets" lists', () => {
  test.each([
    ['the need’s, whatever the level', 'get-diploma', ['diploma']],
    ['the theme’s when the need has none', 'practise', ['class-minors', 'class-online', 'diploma']],
    [
      'the guide’s when the theme has none',
      'play-sport',
      ['class-minors', 'class-online', 'diploma'],
    ],
  ])('%s', async (_, needId, expectedIds) => {
    await launchApp({ profile: LYON_BEGINNER });
    await openResults(needId);
    expect(screen.getByText('Nothing for this need in your city yet')).toBeOnTheScreen();

    await pressButton('Show national sheets');
    expect(listSheetIds()).toEqual(expectedIds);
  });
});

describe('a list that was already seen', () => {
  test('shows at once while the server hangs, and is labelled as a saved copy after 10 s', async () => {
    const services = await launchApp();
    await openResults('practise');
    services.network.mode = 'hanging';
    await restartApp(services, 30 * 24 * HOUR_MS);
    await openResults('practise');
    expect(listSheetIds()).toEqual(['cafe-lille']);

    await advanceTime(10_000);
    expect(screen.getByText(en.status.savedCopy)).toBeOnTheScreen();
  });

  test('is refreshed when the app returns to the foreground after 6 h', async () => {
    const { contentApi } = await launchApp();
    await openResults('practise');
    contentApi.addSheets([buildSheet({ id: 'new', needIds: ['practise'] })]);
    await suspendApp(6 * HOUR_MS);

    expect(listSheetIds()).toEqual(['cafe-lille', 'new']);
  });

  test('is refreshed on request, however fresh', async () => {
    const { contentApi } = await launchApp();
    await openResults('practise');
    contentApi.addSheets([buildSheet({ id: 'new', needIds: ['practise'] })]);
    await pressButton('Refresh');

    expect(listSheetIds()).toEqual(['cafe-lille', 'new']);
  });
});

import { expect, type Locator } from '@playwright/test';
import { PAGE_SLUGS } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import type { AppDriver } from './AppDriver';
import { fetchNeed, fetchTheme, getServerUrl } from './server';

/** Yields each state's name, and an element that shows once the state is reached. */
type Tour = (app: AppDriver, language: Language) => AsyncGenerator<[string, Locator]>;

const LOCAL_SHEET_ID = 'town-social-service--lille';

async function* visitOnboardingAndMe(app: AppDriver, language: Language) {
  const dialog = app.page.getByRole('dialog');
  await app.launch();
  await app.chooseAppLanguage(language);
  await app.tapButton('action.back');
  yield ['language step', app.getControl('heading', 'onboarding.title.language')];
  await app.chooseAppLanguage(language);
  await app.getControl('textbox', 'city.fieldLabel').fill('zzzzzz');
  yield ['city step, no match', app.getMessage('city.noMatch')];
  await app.getControl('textbox', 'city.fieldLabel').fill('Saint-Remy-en');
  const longestCity = app.getCityOption('Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson');
  yield ['city step', longestCity];
  await longestCity.tap();
  yield ['age step', app.getControl('heading', 'onboarding.title.age')];
  await app.chooseOption(app.translate('age.18to25'));
  yield ['level step', app.getControl('heading', 'onboarding.title.level')];
  await app.chooseOption(app.translate('level.intermediate'));
  yield ['Home', app.getTopicButton(await fetchTheme('papers'))];

  await app.openTab('me');
  yield ['Me', app.getControl('button', 'guide.keep')];
  for (const field of ['language', 'city', 'age', 'level'] as const) {
    await app.getValueButton(`field.${field}`).tap();
    yield [`${field} dialog`, dialog];
    await app.closeDialog();
  }
  await app.tapButton('me.clearAll');
  yield ['"Clear all" dialog', dialog];
  await app.closeDialog();
  for (const slug of PAGE_SLUGS) {
    await app.tapButton(`page.${slug}`);
    yield [`${slug} page`, app.getControl('button', 'action.refresh')];
    await app.tapButton('action.back');
  }
  await app.tapButton('guide.keep');
  yield ['Me, guide kept', app.getMessage('guide.kept')];
}

async function* visitSheets(app: AppDriver, language: Language) {
  const dialog = app.page.getByRole('dialog');
  const adultNeed = await fetchNeed('declare-income');
  await app.completeOnboarding({ language, city: 'Lille', age: 'under18' });
  await app.openTab('favourites');
  yield ['Favourites, empty', app.getMessage('favourites.emptyTitle')];

  await app.openTab('explore');
  await app.getTopicButton(await fetchTheme('papers')).tap();
  yield ['Needs', app.getTopicButton(adultNeed)];
  await app.getTopicButton(adultNeed).tap();
  yield ['Results, empty', app.getControl('button', 'results.showNational')];
  await app.tapButton('action.back');
  await app.getTopicButton(await fetchNeed('get-paperwork-help')).tap();
  yield ['Results', app.getCard(LOCAL_SHEET_ID)];

  await app.openSheet(LOCAL_SHEET_ID);
  await app.starOpenSheet();
  const term = app.getSheetBody().getByRole('link', { name: 'CCAS', exact: true }).first();
  yield ['Sheet', term];
  await term.tap();
  yield ['term dialog', dialog];
  await app.closeDialog();
  await app.tapButton('sheet.qrCode');
  yield ['QR code dialog', dialog];
  await app.closeDialog();
  await app.getValueButton('sheet.language').tap();
  yield ['sheet language dialog', dialog];
  await app.closeDialog();
  await app.getControl('button', 'action.refresh').scrollIntoViewIfNeeded();
  yield ['Sheet, contact card', app.getControl('link', 'contact.call')];

  await app.openTab('favourites');
  yield ['Favourites', app.getCard(LOCAL_SHEET_ID)];
  await app.openTab('search');
  yield ['Search, blank', app.getMessage('search.hint')];
  await app.searchGuide('RSA');
  yield ['Search', app.getByTestId('term-card-rsa')];
  await app.searchGuide('zzzzzz');
  yield ['Search, empty', app.getMessage('search.empty')];
}

async function* visitMeeting(app: AppDriver, language: Language) {
  await app.completeOnboarding({ language, city: 'Villeurbanne' });
  await app.tapButton('meeting.title');
  yield ['Help someone', app.getControl('button', 'meeting.start')];
  await app.submitMeetingForm({ language: language === 'ar' ? 'ti' : 'ar', age: 'over25' });
  yield ['Home', app.getTopicButton(await fetchTheme('papers'))];
  await app.openHandout();
  yield ['Hand-out, empty', app.getMessage('handout.emptyTitle')];
  await app.tapButton('action.back');
  await app.openNeed('find-social-housing');
  await app.addToHandout('social-housing');
  yield ['Results', app.getControl('button', 'handout.remove')];
  await app.openSheet('social-housing');
  yield ['Sheet', app.getSheetBody()];
  await app.getValueButton('meeting.person').tap();
  yield ['person dialog', app.page.getByRole('dialog')];
  await app.closeDialog();
  await app.openHandout();
  yield ['Hand-out', app.getControl('img', 'sheet.qrCode')];
  await app.tapButton('meeting.nextPerson');
  yield ['undo message', app.getControl('button', 'action.undo')];
}

async function* visitLinksAndNetworkStates(app: AppDriver, language: Language) {
  await app.completeOnboarding({ language });
  await app.openNeed('find-social-housing');
  yield ['Results, no city', app.getCard('social-housing')];

  await app.goOffline();
  await app.tapButton('action.refresh');
  yield ['Results, saved copy', app.getMessage('status.savedCopy')];
  await app.getCard('social-housing').tap();
  yield ['Sheet, no connection', app.getMessage('status.noConnection')];
  await app.searchGuide('HLM');
  yield ['Search, offline', app.getMessage('search.offline')];
  await app.page.unrouteAll();

  await app.launch(`/s/social-housing,withdrawn?lang=${language}`);
  yield ['link to a hand-out', app.getMessage('sheet.unavailableInLink')];
  await app.launch(`/s/withdrawn?lang=${language}`);
  yield ['link to a withdrawn sheet', app.getMessage('sheet.unavailable')];
  await app.launch('/s/,');
  yield ['invalid link', app.getMessage('sharedPage.invalidLink')];

  await app.tapButton('action.back');
  // A handler that neither fulfils nor aborts leaves the request pending.
  await app.page.route(`${getServerUrl()}/**`, () => {});
  await app.getTopicButton(await fetchTheme('health')).tap();
  yield ['Needs, loading', app.getControl('progressbar', 'status.loading')];
}

async function* visitSharedPage({ page }: AppDriver, language: Language) {
  await page.goto(
    `${getServerUrl()}/s/social-housing,withdrawn,${LOCAL_SHEET_ID}?lang=${language}`,
  );
  yield ['hand-out', page.getByRole('article').first()];
  await page.goto(`${getServerUrl()}/s/,?lang=${language}`);
  await page.getByRole('group').tap();
  yield ['invalid link, language menu open', page.getByRole('link', { name: 'English' })];
}

/** Together, these reach every screen and dialog, except the recovery from a render error. */
export const TOURS: Record<string, Tour> = {
  'onboarding and Me': visitOnboardingAndMe,
  'sheets, favourites and search': visitSheets,
  'a meeting': visitMeeting,
  'links, offline and loading': visitLinksAndNetworkStates,
  'the shared page': visitSharedPage,
};

/** Calls `listFaults` in each state of a tour, and prefixes each fault with the state's name. */
export async function collectFaults(
  states: ReturnType<Tour>,
  listFaults: () => Promise<string[]>,
): Promise<string[]> {
  const faults: string[] = [];
  for await (const [stateName, element] of states) {
    await expect(element, stateName).toBeVisible();
    await element.page().evaluate(() => document.fonts.ready);
    faults.push(...(await listFaults()).map(fault => `${stateName}: ${fault}`));
  }
  return faults;
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { AgeBracket, FrenchLevel } from '../../../domain/content';
import { type Language, NATIVE_LANGUAGE_NAMES } from '../../../domain/languages';
import { getI18n, type StringKey } from '../../../src/utils/i18n';
import { fetchNeed, fetchTheme, getAppUrl, getServerUrl } from './server';
import { readStorage } from './storage';
import { matchPrefix, matchText } from './text';

type Role = Parameters<Page['getByRole']>[0];

/** A field that is left out is skipped. */
export interface Person {
  language: Language;
  city?: string;
  age?: AgeBracket;
  level?: FrenchLevel;
}

const CARD_ID_PREFIX = 'sheet-card-';
const i18n = getI18n('fr');

export function translate(key: StringKey, language: Language, values = {}): string {
  return i18n.t(key, { ...values, lng: language });
}

/** Operates the app as a user does: by touch, through roles and the app's own strings. */
export class AppDriver {
  /** The language of the controls. */
  language: Language = 'fr';
  /** The language of themes, needs and sheets: the person's during a meeting. */
  contentLanguage: Language = 'fr';

  constructor(readonly page: Page) {}

  translate(key: StringKey, values = {}): string {
    return translate(key, this.language, values);
  }

  getControl(role: Role, key: StringKey): Locator {
    return this.page.getByRole(role, { name: matchText(this.translate(key)) });
  }

  /** A button whose name is the string `key` followed by a value, such as "City, Lyon". */
  getValueButton(key: StringKey): Locator {
    return this.page.getByRole('button', { name: matchPrefix(this.translate(key)) });
  }

  getHeading(text: string): Locator {
    return this.page.getByRole('heading', { name: matchText(text) });
  }

  /** Other tabs and earlier screens stay mounted. Locators by role already leave them out. */
  private excludeHidden(locator: Locator): Locator {
    return locator
      .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
      .filter({ visible: true });
  }

  getText(text: string): Locator {
    return this.excludeHidden(this.page.getByText(matchText(text)));
  }

  getMessage(key: StringKey): Locator {
    return this.getText(this.translate(key));
  }

  getByTestId(testId: string | RegExp): Locator {
    return this.excludeHidden(this.page.getByTestId(testId));
  }

  getCard(sheetId: string): Locator {
    return this.getByTestId(CARD_ID_PREFIX + sheetId);
  }

  getCards(): Locator {
    return this.getByTestId(new RegExp(`^${CARD_ID_PREFIX}`));
  }

  getSheetBody(): Locator {
    return this.getByTestId('sheet-body');
  }

  async listSheetIds(): Promise<string[]> {
    const testIds = await this.getCards().evaluateAll(cards =>
      cards.map(card => card.dataset.testid),
    );
    return testIds.map(testId => testId.slice(CARD_ID_PREFIX.length));
  }

  async launch(path = '/'): Promise<void> {
    await this.page.goto(getAppUrl() + path);
  }

  /** Saving is asynchronous: call this before a relaunch that depends on it. */
  async waitUntilStored(text: string): Promise<void> {
    await expect
      .poll(async () => Object.entries(await readStorage(this.page)).join())
      .toContain(text);
  }

  /** Cuts off the server alone, since on a phone the app's code and fonts are installed. */
  async goOffline(): Promise<void> {
    await this.page.route(`${getServerUrl()}/**`, route => route.abort('internetdisconnected'));
  }

  async tapButton(key: StringKey): Promise<void> {
    await this.getControl('button', key).tap();
  }

  async openTab(name: 'explore' | 'search' | 'favourites' | 'me'): Promise<void> {
    await this.getControl('tab', `tabs.${name}`).tap();
  }

  async closeDialog(): Promise<void> {
    const name = this.translate('action.close');
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  async chooseOption(label: string): Promise<void> {
    await this.page.getByRole('radio', { name: matchPrefix(label) }).tap();
  }

  async chooseLanguage(language: Language): Promise<void> {
    await this.chooseOption(NATIVE_LANGUAGE_NAMES[language]);
  }

  /** A row of the city picker: the name, then the department with its code. */
  getCityOption(city: string): Locator {
    return this.page
      .getByRole('button', { name: /\d\)?$/ })
      .filter({ has: this.page.getByText(city, { exact: true }) })
      .first();
  }

  async chooseCity(city: string): Promise<void> {
    await this.getControl('textbox', 'city.fieldLabel').fill(city);
    await this.getCityOption(city).tap();
  }

  async chooseAppLanguage(language: Language): Promise<void> {
    await this.chooseLanguage(language);
    this.language = language;
    this.contentLanguage = language;
  }

  /** From a fresh install to Home. */
  async completeOnboarding(person: Person): Promise<void> {
    await this.launch();
    await this.answerOnboarding(person);
  }

  async answerOnboarding({ language, city, age, level }: Person): Promise<void> {
    const skipStep = () => this.tapButton('action.skip');
    await this.chooseAppLanguage(language);
    await this.getControl('heading', 'onboarding.title.city').waitFor();
    await (city ? this.chooseCity(city) : skipStep());
    await this.getControl('heading', 'onboarding.title.age').waitFor();
    await (age ? this.chooseOption(this.translate(`age.${age}`)) : skipStep());
    await this.getControl('heading', 'onboarding.title.level').waitFor();
    await (level ? this.chooseOption(this.translate(`level.${level}`)) : skipStep());
    await this.getControl('heading', 'home.title').waitFor();
  }

  /** From the "Help someone" screen to the meeting's Home. */
  async submitMeetingForm({ language, city, age, level }: Person): Promise<void> {
    await this.chooseLanguage(language);
    if (city) {
      await this.getValueButton('field.city').tap();
      await this.chooseCity(city);
    }
    if (age) await this.chooseOption(this.translate(`age.${age}`));
    if (level) await this.chooseOption(this.translate(`level.${level}`));
    await this.tapButton('meeting.start');
    this.contentLanguage = language;
    await this.getHeading(translate('home.title', language)).waitFor();
  }

  async startMeeting(person: Person): Promise<void> {
    await this.tapButton('meeting.title');
    await this.submitMeetingForm(person);
  }

  /** The button of a theme or a need. */
  getTopicButton({ names }): Locator {
    const name = this.page.getByText(matchText(names[this.contentLanguage]));
    return this.page.getByRole('button').filter({ has: name });
  }

  /** From Home to the Results of a need. */
  async openNeed(needId: string): Promise<void> {
    const need = await fetchNeed(needId);
    await this.getTopicButton(await fetchTheme(need.themeId)).tap();
    await this.getTopicButton(need).tap();
    await this.getHeading(need.names[this.contentLanguage]).waitFor();
  }

  async openSheet(sheetId: string): Promise<void> {
    await this.getCard(sheetId).getByRole('button').first().tap();
    await this.getSheetBody().waitFor();
  }

  async starOpenSheet(): Promise<void> {
    await this.tapButton('favourites.add');
    await this.getControl('button', 'favourites.remove').waitFor();
  }

  async addToHandout(sheetId: string): Promise<void> {
    const name = this.translate('handout.add');
    await this.getCard(sheetId).getByRole('button', { name }).tap();
  }

  async openHandout(): Promise<void> {
    const name = this.translate('handout.title');
    await this.getByTestId('meeting-bar').getByRole('button', { name }).tap();
  }

  async searchGuide(query: string): Promise<void> {
    await this.openTab('search');
    await this.getControl('textbox', 'search.fieldLabel').fill(query);
  }
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Language } from '../../domain/languages';
import { localize, localizeField } from '../../domain/localize';
import { SEARCH_DEBOUNCE_MS } from '../../src/store/search';
import { FIXTURE_BUNDLE, getFixtureSheet, getRecord } from '../fixtures/guide';
import { advanceTime, flushUpdates } from './clock';

export async function pressControl(role: string, name: string | RegExp, container = screen) {
  const control = container.getByRole(role, { name });
  // On a phone, a touch goes through the ancestors' capture handlers before it becomes a press.
  for (let element = control.parent; element; element = element.parent) {
    if (typeof element.type === 'string' && element.props.onStartShouldSetResponderCapture) {
      act(() => element.props.onStartShouldSetResponderCapture());
    }
  }
  fireEvent.press(control);
  await flushUpdates();
}

export function pressButton(name: string | RegExp, container = screen) {
  return pressControl('button', name, container);
}

export function chooseOption(name: string) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: string) {
  return pressControl('switch', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces the text of the field labelled `label`, then waits for `pauseMs`. */
export async function typeText(label: string, text: string, pauseMs = SEARCH_DEBOUNCE_MS) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(pauseMs);
}

/** From Home, with the content in `lang`. */
export async function openResults(needId: string, lang: Language = 'en') {
  const need = getRecord(FIXTURE_BUNDLE.needs, needId);
  await pressButton(localize(getRecord(FIXTURE_BUNDLE.themes, need.themeId).names, lang).text);
  await pressButton(localize(need.names, lang).text);
}

/** From Home, with the content in `lang`. */
export async function openSheet(sheetId: string, lang: Language = 'en') {
  const { needIds, translations } = getFixtureSheet(sheetId);
  await openResults(needIds[0], lang);
  await pressButton(localizeField(translations, 'title', lang).text);
}

// The functions below expect the interface in English.

export async function returnToHome() {
  await openTab('Explore');
  while (screen.queryByRole('button', { name: 'Back' })) await pressButton('Back');
}

export async function searchGuide(text: string) {
  await openTab('Search');
  await typeText('Search the guide', text);
}

/** From Home. `options` are the labels of the person's language, age and level. */
export async function startMeeting(...options: string[]) {
  await pressButton('Help someone');
  for (const option of options) await chooseOption(option);
  await pressButton('Start');
}

export async function keepGuide() {
  await openTab('Me');
  await pressButton('Keep the guide on this phone');
}

export async function clearAll() {
  await openTab('Me');
  await pressButton('Clear all');
  await pressButton('Yes, clear all');
}

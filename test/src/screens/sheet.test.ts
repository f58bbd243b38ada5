import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import ar from '../../../assets/strings/ar.json';
import en from '../../../assets/strings/en.json';
import fa from '../../../assets/strings/fa.json';
import ps from '../../../assets/strings/ps.json';
import { ListItem } from '../../../src/components/markdown/ListItem';
import { buildVoice, UTTERANCE_DURATION_MS } from '../../fakes/FakeSpeech';
import { launchApp, LYON_BEGINNER } from '../../support/app';
import { advanceTime } from '../../support/clock';
import { simulateScrollLayout } from '../../support/layout';
import {
  getHeading,
  getLayoutDirection,
  getTextContent,
  getToastMessage,
} from '../../support/queries';
import {
  chooseOption,
  openSheet,
  openTab,
  pressButton,
  pressControl,
  toggleSwitch,
} from '../../support/user';

async function changeSheetLanguage(languageName, buttonLabel = en.sheet.language) {
  await pressButton(new RegExp(`^${buttonLabel}, `));
  await chooseOption(languageName);
}

async function launchAtSheet(sheetId, language = 'en') {
  const services = await launchApp({ profile: { ...LYON_BEGINNER, language } });
  await openSheet(sheetId, language);
  return services;
}

describe('direction', () => {
  test.each([
    ['ar', 'هاتف \u206601 99 00 12 34\u2069'],
    ['ps', 'تلیفون \u2066+33 1 99 00 12 34\u2069'],
    ['ar', 'العنوان \u206612 rue des Lilas, 69100 Villeurbanne\u2069'],
  ])('in %s, isolates the left-to-right run of "%s"', async (language, expectedText) => {
    await launchAtSheet('class-lyon', language);

    expect(getLayoutDirection(screen.getByText(expectedText))).toBe('rtl');
  });

  test('the tel: link has no direction mark', async () => {
    await launchAtSheet('class-lyon', 'ps');
    await pressControl('link', ps.contact.call);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0199001234');
  });

  test('a French-only sheet in Persian has a right-to-left banner and left-to-right bullets', async () => {
    await launchAtSheet('housing-aid', 'fa');

    expect(getLayoutDirection(screen.getByText(fa.notice.untranslated))).toBe('rtl');
    expect(getLayoutDirection(screen.getByText('Préparez votre bail.'))).toBe('ltr');
    expect(screen.UNSAFE_getAllByType(ListItem).map(getLayoutDirection)).toEqual(['ltr', 'ltr']);
  });
});

test.each(['fa', 'ps'])('dates are Gregorian with Latin digits in %s', async language => {
  await launchAtSheet('housing-aid', language);

  expect(screen.getByText(/06\/03\/2025/)).toBeOnTheScreen();
});

test('"Also in French" puts the French under each block, with no request', async () => {
  const { network } = await launchAtSheet('class-lyon');
  network.calls = [];
  await toggleSwitch('Also in French');

  const texts = within(screen.getByTestId('sheet-body')).getAllByText(/[a-z]/).map(getTextContent);
  expect(texts.slice(0, 8).map(text => text.replace(/\s/g, ' '))).toEqual([
    'What it is',
    'C’est quoi ?',
    'A class in a small group.',
    'Un cours en petit groupe.',
    'How to do it',
    'Comment faire ?',
    'Call 01 99 00 12 34.',
    'Appelez le 01 99 00 12 34.',
  ]);
  expect(network.calls).toEqual([]);
});

describe('the language button', () => {
  test('shows each language offline, and keeps the cache', async () => {
    const { network, storage } = await launchAtSheet('class-lyon', 'ps');
    const storedContents = storage.dumpContents();
    network.mode = 'offline';

    await changeSheetLanguage('Français', ps.sheet.language);
    expect(screen.getByText('Un cours en petit groupe.')).toBeOnTheScreen();
    await changeSheetLanguage('ትግርኛ', ps.sheet.language);
    expect(screen.getByText('ኣብ ንእሽቶ ጉጅለ ትምህርቲ።')).toBeOnTheScreen();
    expect(storage.dumpContents()).toBe(storedContents);
  });

  test('keeps the section being read at the top of the screen', async () => {
    await launchAtSheet('class-lyon');
    const layout = simulateScrollLayout();
    layout.scrollToElement(getHeading('How to do it'));
    await changeSheetLanguage('العربية');

    expect(layout.getViewportOffset(getHeading('كيف أفعل ذلك؟'))).toBe(0);
  });

  test('keeps the back stack and the language of the app', async () => {
    await launchAtSheet('class-lyon');
    await changeSheetLanguage('العربية');
    await pressButton('Back');

    expect(getHeading('Find a class')).toBeOnTheScreen();
  });
});

test('a French term is explained in both languages', async () => {
  await launchAtSheet('social-housing');
  await pressControl('link', 'CAF');

  expect(screen.getByText('The office that pays family benefits.')).toBeOnTheScreen();
  expect(screen.getByText('L’organisme qui verse les aides aux familles.')).toBeOnTheScreen();
});

test('says so when no app can open a contact link', async () => {
  await launchAtSheet('class-lyon');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for mailto:'));
  await pressControl('link', 'E-mail');

  expect(getToastMessage()).toBe(en.status.openFailed);
});

describe('Share', () => {
  test('sends the title and the link in the language shown', async () => {
    const { share } = await launchAtSheet('social-housing');
    await changeSheetLanguage('Українська');
    await pressButton('Share');

    expect(share.messages).toEqual([
      'Заява на соціальне житло\nhttps://jalon.example/s/social-housing?lang=uk',
    ]);
  });

  test.each([
    ['cancelled', undefined],
    ['failed', en.status.shareFailed],
  ])('when %s, shows the message: %s', async (outcome, expectedMessage) => {
    const { share } = await launchAtSheet('social-housing');
    share.outcome = outcome;
    await pressButton('Share');

    expect(getToastMessage()).toBe(expectedMessage);
  });
});

test('Print opens an address that the system does not hand back to the app', async () => {
  await launchAtSheet('social-housing');
  await pressButton('QR code');
  await pressButton('Print');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://jalon.example/print/social-housing?lang=en',
  );
});

describe('Listen', () => {
  test('becomes available once the voice list holds the language', async () => {
    const { speech } = await launchAtSheet('social-housing', 'ar');
    await pressButton(ar.sheet.listen);
    speech.voices = [buildVoice('fr-FR'), buildVoice('ar-SA')];
    await pressButton(ar.sheet.listen);

    expect(speech.utterances).toEqual([{ text: 'طلب السكن الاجتماعي', languageTag: 'ar-SA' }]);
    expect(getToastMessage()).toBeUndefined();
  });

  test.each([
    ['a French voice', buildVoice('fr-FR')],
    ['a voice that needs the network', buildVoice('fa-IR', true)],
  ])('says that Persian has no voice when the phone has only %s', async (_, voice) => {
    const { speech } = await launchAtSheet('social-housing', 'fa');
    speech.voices = [voice];
    await pressButton(fa.sheet.listen);

    expect(getToastMessage()).toBe(fa.sheet.noVoice);
    expect(speech.utterances).toEqual([]);
  });

  test('reads the title, the summary, then each section', async () => {
    const { speech } = await launchAtSheet('social-housing');
    speech.voices = [buildVoice('en-US')];
    await pressButton('Listen');
    await advanceTime(3 * UTTERANCE_DURATION_MS);

    expect(speech.utterances.map(({ text }) => text)).toEqual([
      'Apply for social housing',
      'A cheaper home.',
      'What it is\nBring the letter from the CAF.',
    ]);
  });

  test('stops when the user leaves the sheet', async () => {
    const { speech } = await launchAtSheet('social-housing');
    speech.voices = [buildVoice('en-US')];
    await pressButton('Listen');
    await openTab('Favourites');

    expect(speech.isSpeaking).toBe(false);
    expect(speech.utterances).toHaveLength(1);
  });
});

import { buildHandoutMessage, buildSheetMessage } from '../../../src/utils/shareMessages';

const LINK = 'https://jalon.example/s/class?lang=ps';

test('a right-to-left title keeps its phone number in order, and the link has no direction mark', () => {
  const message = buildSheetMessage(
    { fr: 'Téléphone', ps: 'تلیفون +33 1 99 00 12 34' },
    'ps',
    LINK,
  );

  expect(message.split('\n')).toEqual(['\u200fتلیفون \u2066+33 1 99 00 12 34\u2069', LINK]);
});

test('an untranslated hand-out entry gives its French title once', () => {
  const entry = { titles: { fr: 'Cours du soir' }, contact: { phone: '01 99 00 12 34' } };

  expect(buildHandoutMessage([entry], 'ti', LINK)).toBe(`Cours du soir\n01 99 00 12 34\n\n${LINK}`);
});

import { stemWord } from '../../../server/search/stemming';

test.each([
  ['fr', 'inscription inscriptions'],
  ['en', 'renew renewing renewed'],
  ['uk', 'курс курси курсів'],
  ['ru', 'врач врачу врачей'],
  ['ar', 'بطاقة البطاقة بطاقتي وبطاقة'],
  ['ar', 'لغة اللغة'],
  ['ar', 'attestation attestations'],
  ['fa', 'کارت کارتم کارت\u200cها کارت\u200cهای'],
  ['ps', 'کور کورونه کورونو'],
  ['ti', 'ካርድ ካርደይ ካርድኹም ብካርድ'],
] as const)('in %s, "%s" share a stem', (lang, words) => {
  const stems = words.split(' ').map(word => stemWord(word, lang));
  expect([...new Set(stems)]).toHaveLength(1);
});

test('a code keeps its final s', () => {
  expect(stemWord('C2S', 'fr')).toBe('c2s');
});

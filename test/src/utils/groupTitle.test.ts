import { formatGroupTitle } from '../../../src/utils/groupTitle';
import { getI18n } from '../../../src/utils/i18n';

test.each([
  ['Lens', 'À Lens'],
  ['Le Havre', 'Au Havre'],
  ['Les Lilas', 'Aux Lilas'],
  ['La Rochelle', 'À La Rochelle'],
])('heads the sheets of %s with "%s" in French', (cityName, expectedTitle) => {
  expect(formatGroupTitle(getI18n('fr').t, 'city', cityName)).toBe(expectedTitle);
});

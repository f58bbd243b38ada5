import { applyTypography } from '../../domain/typography';

describe('applyTypography', () => {
  it('keeps French punctuation on the line of its word', () => {
    expect(applyTypography('Dites : « pour qui ? »', 'fr')).toBe(
      'Dites\u00a0: «\u00a0pour qui\u00a0?\u00a0»',
    );
  });

  it('isolates a phone number in Arabic', () => {
    expect(applyTypography('هاتف 39 49', 'ar')).toBe('هاتف \u206639 49\u2069');
  });
});

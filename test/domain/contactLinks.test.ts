import { buildEmailUrl, buildPhoneUrl, buildWebsiteUrl } from '../../domain/contactLinks';

describe('buildPhoneUrl', () => {
  it.each([
    ['01 99 00 12 34', 'tel:0199001234'],
    ['01.99.00.12.34', 'tel:0199001234'],
    ['+33 1 99 00 12 34', 'tel:+33199001234'],
    ['+33 (0)1 99 00 12 34', 'tel:+33199001234'],
    ['115', 'tel:115'],
    ['39 49 (gratuit)', 'tel:3949'],
    ['115 24h/24', 'tel:115'],
    ['3919 7j/7', 'tel:3919'],
    ['De 10h à 12h : 01 99 00 12 34', 'tel:0199001234'],
    ['116 006', 'tel:116006'],
  ])('converts "%s" to %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl(phone)).toBe(expectedUrl);
  });

  it('takes the first of two numbers', () => {
    expect(buildPhoneUrl('01 99 00 12 34 / 01 99 00 56 78')).toBe('tel:0199001234');
  });

  it('drops direction marks', () => {
    expect(buildPhoneUrl('\u206601 99 00 12 34\u2069')).toBe('tel:0199001234');
  });

  it.each(['', 'sur place', '01 99 00', '01 99 00 12', '01 99 00 12 34 56'])(
    'refuses "%s"',
    phone => {
      expect(buildPhoneUrl(phone)).toBeUndefined();
    },
  );
});

describe('buildEmailUrl', () => {
  it('trims the address', () => {
    expect(buildEmailUrl(' accueil@example.org ')).toBe('mailto:accueil@example.org');
  });

  it.each(['accueil', 'a@example.org?bcc=b@example.org', 'a@example.org, b@example.org'])(
    'refuses "%s"',
    email => {
      expect(buildEmailUrl(email)).toBeUndefined();
    },
  );
});

describe('buildWebsiteUrl', () => {
  it.each(['https://example.org/a?b=c', 'http://example.org'])('keeps %s', website => {
    expect(buildWebsiteUrl(website)).toBe(website);
  });

  it('adds https to a bare host name', () => {
    expect(buildWebsiteUrl('www.example.org/aide')).toBe('https://www.example.org/aide');
  });

  it.each(['javascript:alert(1)', 'data:text/html,a', '//example.org', 'voir la mairie'])(
    'refuses "%s"',
    website => {
      expect(buildWebsiteUrl(website)).toBeUndefined();
    },
  );
});

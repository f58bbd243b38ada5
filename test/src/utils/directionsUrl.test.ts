import { buildDirectionsUrl } from '../../../src/utils/directionsUrl';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=12%20rue%20A%26B'],
  ['android', 'geo:0,0?q=12%20rue%20A%26B'],
])('on %s, passes the encoded address to the maps app', (platform, expectedUrl) => {
  expect(buildDirectionsUrl('12 rue A&B', platform)).toBe(expectedUrl);
});

import { computeDistanceKm, hasCoordinates, roundDistanceKm } from '../../domain/distance';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const LYON = { lat: 45.764, lng: 4.8357 };

describe('computeDistanceKm', () => {
  it('gives the great-circle distance from Paris to Lyon', () => {
    expect(computeDistanceKm(PARIS, LYON)).toBeCloseTo(391.5, 0);
  });

  it('is 0 from a point to itself', () => {
    expect(computeDistanceKm(LYON, LYON)).toBe(0);
  });

  it('is half the circumference between antipodes', () => {
    const antipode = { lat: -PARIS.lat, lng: PARIS.lng - 180 };
    expect(computeDistanceKm(PARIS, antipode)).toBeCloseTo(20_015, 0);
  });
});

describe('roundDistanceKm', () => {
  it.each([
    [0.99, 0],
    [1, 1],
    [1.49, 1],
    [1.5, 2],
  ])('rounds %d to %d', (distanceKm, expectedKm) => {
    expect(roundDistanceKm(distanceKm)).toBe(expectedKm);
  });
});

describe('hasCoordinates', () => {
  it('accepts a longitude of 0', () => {
    expect(hasCoordinates({ lat: 49.3, lng: 0 })).toBe(true);
  });

  it.each([undefined, {}, { lat: 45 }, { lat: null, lng: null }])('refuses %j', point => {
    expect(hasCoordinates(point)).toBe(false);
  });
});

import type { City } from '../../../domain/content';
import { computeDistanceKm, type Coordinates, hasCoordinates } from '../../../domain/distance';
import { quoteValue } from '../problems';
import { parseDecimal } from '../values';
import type { PlaceCells } from './columns';
import { RowError } from './rowError';

type CoordinateCells = Pick<PlaceCells, 'lat' | 'lng' | 'coordinates'>;

/** How far from its commune's centre a point is still believed. */
export const MAX_DISTANCE_KM = { exactCentre: 20, estimatedCentre: 50, vastCommune: 250 };
// Arles, French Guiana and the Pacific territories.
const VAST_COMMUNE_PATTERN = /^(13004|973|98)/;
// About one metre. Spreadsheets drop later digits, which must not count as a change.
const DECIMAL_PLACES = 5;

function parseDegrees(text: string, field: string): number {
  const degrees = parseDecimal(text.replace('°', ''));
  if (degrees === undefined || Math.abs(degrees) > 180) {
    throw new RowError(field, `Expected decimal degrees, received ${quoteValue(text)}`);
  }
  return Number(degrees.toFixed(DECIMAL_PLACES));
}

function splitPair(text: string): string[] {
  const parts = text.split(/\s*;\s*|,?\s+/);
  return parts.length === 1 && text.includes('.') ? text.split(',') : parts;
}

function getMaxDistanceKm(city: City): number {
  if (VAST_COMMUNE_PATTERN.test(city.inseeCode)) return MAX_DISTANCE_KM.vastCommune;
  return city.isCentreEstimated ? MAX_DISTANCE_KM.estimatedCentre : MAX_DISTANCE_KM.exactCentre;
}

/**
 * The row's point, with latitude and longitude exchanged when only that puts it in `city`.
 * Returns undefined when the row has none, and throws when it is invalid or far from `city`.
 */
export function parsePoint(
  cells: CoordinateCells,
  city: City,
  maxDistanceKm: number = getMaxDistanceKm(city),
): Coordinates | undefined {
  const [latText, lngText = ''] =
    cells.lat || cells.lng ? [cells.lat, cells.lng] : splitPair(cells.coordinates);
  if (latText === '' && lngText === '') return undefined;
  const point = { lat: parseDegrees(latText, 'lat'), lng: parseDegrees(lngText, 'lng') };
  // Geocoders write 0, 0 for an address that they did not find.
  if (point.lat === 0 && point.lng === 0) return undefined;

  if (!hasCoordinates(city)) {
    if (Math.abs(point.lat) <= 90) return point;
    throw new RowError('lat', `Expected a latitude, received ${quoteValue(latText)}`);
  }
  const plausiblePoint = [point, { lat: point.lng, lng: point.lat }].find(
    candidate => computeDistanceKm(city, candidate) <= maxDistanceKm,
  );
  if (plausiblePoint) return plausiblePoint;
  const distanceKm = Math.round(computeDistanceKm(city, point));
  throw new RowError('lat, lng', `The point is ${distanceKm} km from ${city.name}`);
}

import * as v from 'valibot';
import type { City } from './content';
import { computeDistanceKm, type Coordinates } from './distance';

/** A step of about 200 m. */
const STEPS_PER_DEGREE = 500;
const SUGGESTION_COUNT = 5;
const MAX_DISTANCE_KM = 30;
/** Just over MAX_DISTANCE_KM. */
const MAX_LATITUDE_GAP = 0.3;
/** The typical error of an estimated centre. */
const ESTIMATE_ERROR_KM = 6;
const MIN_RADIUS_KM = 1.5;
const URBAN_INHABITANTS_PER_KM2 = 4500;

/** Cities whose INSEE codes start alike, in code order, as columns because these compress best. */
const cityColumnsSchema = v.object({
  codePrefix: v.string(),
  /** The last three digits of each code, minus those of the previous code. */
  codeGaps: v.array(v.number()),
  names: v.array(v.string()),
  latSteps: v.array(v.number()),
  lngSteps: v.array(v.number()),
  /** The base-2 logarithm of the population, rounded. */
  sizes: v.array(v.number()),
  /** 1 for an estimated centre, else 0. */
  estimated: v.array(v.number()),
});

/** `GET /city-table/:part`, numbered from 0. The parts of one table have the same `version`. */
export const cityTablePartSchema = v.object({
  version: v.string(),
  partCount: v.number(),
  groups: v.array(cityColumnsSchema),
});

export type CityTablePart = v.InferOutput<typeof cityTablePartSchema>;
export type CityPoint = Pick<City, 'inseeCode' | 'name'> & Coordinates;
export type LocatedCity = CityPoint & Pick<City, 'population' | 'isCentreEstimated'>;

type CityColumns = v.InferOutput<typeof cityColumnsSchema>;

interface Candidate extends LocatedCity {
  distanceKm: number;
}

/** The INSEE code of each of `cities` must be the 2-character `codePrefix` and three digits. */
export function encodeCityColumns(codePrefix: string, cities: readonly LocatedCity[]): CityColumns {
  const codeNumbers = cities.map(city => Number(city.inseeCode.slice(codePrefix.length)));
  return {
    codePrefix,
    codeGaps: codeNumbers.map((number, index) => number - (codeNumbers[index - 1] ?? 0)),
    names: cities.map(city => city.name),
    latSteps: cities.map(city => Math.round(city.lat * STEPS_PER_DEGREE)),
    lngSteps: cities.map(city => Math.round(city.lng * STEPS_PER_DEGREE)),
    sizes: cities.map(city => Math.round(Math.log2(city.population + 1))),
    estimated: cities.map(city => Number(city.isCentreEstimated)),
  };
}

function listCandidates(columns: CityColumns, position: Coordinates): Candidate[] {
  const candidates: Candidate[] = [];
  let codeNumber = 0;
  columns.codeGaps.forEach((codeGap, index) => {
    codeNumber += codeGap;
    const lat = columns.latSteps[index] / STEPS_PER_DEGREE;
    if (Math.abs(lat - position.lat) > MAX_LATITUDE_GAP) return;
    const lng = columns.lngSteps[index] / STEPS_PER_DEGREE;
    const distanceKm = computeDistanceKm(position, { lat, lng });
    if (distanceKm <= MAX_DISTANCE_KM) {
      candidates.push({
        inseeCode: columns.codePrefix + String(codeNumber).padStart(3, '0'),
        name: columns.names[index],
        lat,
        lng,
        population: 2 ** columns.sizes[index],
        isCentreEstimated: columns.estimated[index] === 1,
        distanceKm,
      });
    }
  });
  return candidates;
}

/**
 * How densely the city's inhabitants live at the user's position, up to a constant factor, if they
 * spread around its centre over the city's radius, or over the error of an estimated centre.
 */
function computeDensity({ population, isCentreEstimated, distanceKm }: Candidate): number {
  const radiusKm = Math.max(
    Math.sqrt(population / URBAN_INHABITANTS_PER_KM2 / Math.PI),
    isCentreEstimated ? ESTIMATE_ERROR_KM : MIN_RADIUS_KM,
  );
  return (population * radiusKm ** 2) / (distanceKm ** 2 + radiusKm ** 2) ** 2;
}

function compareExpectedDistances(a: Candidate, b: Candidate): number {
  const getDistanceKm = (city: Candidate): number =>
    Math.hypot(city.distanceKm, city.isCentreEstimated ? ESTIMATE_ERROR_KM : 0);
  return getDistanceKm(a) - getDistanceKm(b);
}

/**
 * The few cities in which a user at `position` most likely stands, nearest first; none far from
 * France. Distance alone would miss a large city, whose edge is closer to its suburbs' centres.
 */
export function findNearestCities(
  parts: readonly CityTablePart[],
  position: Coordinates,
): CityPoint[] {
  const [nearest, ...others] = parts
    .flatMap(part => part.groups)
    .flatMap(columns => listCandidates(columns, position))
    .sort(compareExpectedDistances);
  if (!nearest) return [];
  return [nearest, ...others.sort((a, b) => computeDensity(b) - computeDensity(a))]
    .slice(0, SUGGESTION_COUNT)
    .sort(compareExpectedDistances)
    .map(({ inseeCode, name, lat, lng }) => ({ inseeCode, name, lat, lng }));
}

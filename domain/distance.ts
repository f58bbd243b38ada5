const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat?: number | null;
  lng?: number | null;
}

export function hasCoordinates<Point extends OptionalCoordinates>(
  point: Point | undefined,
): point is Point & Coordinates {
  return typeof point?.lat === 'number' && typeof point.lng === 'number';
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosines * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns 0 below 1 km, which the app shows as "<1 km". */
export function roundDistanceKm(distanceKm: number): number {
  return distanceKm < 1 ? 0 : Math.round(distanceKm);
}

import type { Coordinates } from '../../domain/distance';

/** Model-written positions of the town halls of Paris's arrondissements, which GeoNames lacks. */
export const PARIS_CENTRES: Record<string, Coordinates> = {
  75101: { lat: 48.86, lng: 2.341 },
  75102: { lat: 48.867, lng: 2.341 },
  75103: { lat: 48.864, lng: 2.362 },
  75104: { lat: 48.856, lng: 2.356 },
  75105: { lat: 48.846, lng: 2.344 },
  75106: { lat: 48.851, lng: 2.332 },
  75107: { lat: 48.857, lng: 2.32 },
  75108: { lat: 48.878, lng: 2.318 },
  75109: { lat: 48.872, lng: 2.341 },
  75110: { lat: 48.872, lng: 2.358 },
  75111: { lat: 48.859, lng: 2.379 },
  75112: { lat: 48.841, lng: 2.388 },
  75113: { lat: 48.832, lng: 2.356 },
  75114: { lat: 48.833, lng: 2.327 },
  75115: { lat: 48.841, lng: 2.3 },
  75116: { lat: 48.864, lng: 2.277 },
  75117: { lat: 48.884, lng: 2.322 },
  75118: { lat: 48.892, lng: 2.344 },
  75119: { lat: 48.883, lng: 2.382 },
  75120: { lat: 48.865, lng: 2.399 },
};

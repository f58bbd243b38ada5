import type { Coordinates } from '../../domain/distance';

export type PositionResult =
  { status: 'located'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed and reads one coarse position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

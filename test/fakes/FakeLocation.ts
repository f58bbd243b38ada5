import type { LocationService, PositionResult } from '../../src/services/LocationService';

export class FakeLocation implements LocationService {
  result: PositionResult = { status: 'unavailable' };
  requestCount = 0;

  async requestPosition() {
    this.requestCount++;
    return this.result;
  }
}

import type { LocationService } from '../../src/services/LocationService';

const POSITION_TIMEOUT_MS = 10_000;

export const browserLocation: LocationService = {
  requestPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'located', position: { lat: coords.latitude, lng: coords.longitude } }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};

import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationService, PositionResult } from '../LocationService';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', position: { lat: coords.latitude, lng: coords.longitude } }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: false, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function requestAndroidPosition(): Promise<PositionResult> {
  // The library's own request would include ACCESS_FINE_LOCATION.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const result = await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION);
  return result === RESULTS.GRANTED ? readPosition() : { status: 'denied' };
}

/** Resolves on either response: `getCurrentPosition` then reports a refusal. */
function requestIosAuthorization(): Promise<void> {
  // The library's own request stays on, because an "Allow Once" grant expires.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
  });
  return new Promise(resolve => Geolocation.requestAuthorization(resolve, () => resolve()));
}

export function createNativeLocation(): LocationService {
  let iosAuthorization: Promise<void> | undefined;

  async function requestIosPosition(): Promise<PositionResult> {
    // Awaited first, so that the timeout does not run while the user reads the prompt. Requested
    // once, because after its first call the library calls back only when the status changes.
    iosAuthorization ??= requestIosAuthorization();
    await iosAuthorization;
    return readPosition();
  }

  const requestPosition = Platform.OS === 'android' ? requestAndroidPosition : requestIosPosition;
  return { requestPosition: () => requestPosition().catch(() => ({ status: 'unavailable' })) };
}

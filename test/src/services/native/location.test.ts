import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocation } from '../../../../src/services/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const geolocation = jest.mocked(Geolocation);
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

function createLocation(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeLocation();
}

function mockPositionError(code) {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  requestPermission.mockResolvedValue('granted');
  geolocation.requestAuthorization.mockImplementation(onSuccess => onSuccess());
  geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 45.76, longitude: 4.83, accuracy: 2000 } }),
  );
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('returns the coordinates alone', async () => {
    expect(await createLocation(platform).requestPosition()).toEqual({
      status: 'located',
      position: { lat: 45.76, lng: 4.83 },
    });
  });

  test('requests a coarse, recent position with a short timeout', async () => {
    await createLocation(platform).requestPosition();
    expect(geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: false,
      timeout: 10_000,
      maximumAge: 600_000,
    });
  });

  test.each(['POSITION_UNAVAILABLE', 'TIMEOUT'])('reports %s as unavailable', async name => {
    mockPositionError(ERROR_CODES[name]);
    expect(await createLocation(platform).requestPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('the Android permission', () => {
  test('is coarse location only', async () => {
    await createLocation('android').requestPosition();
    expect(requestPermission.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
  });

  test('is not requested by the library, which uses the system provider', async () => {
    await createLocation('android').requestPosition();
    expect(geolocation.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      locationProvider: 'android',
    });
  });

  test.each(['denied', 'never_ask_again'])('reads no position after "%s"', async answer => {
    requestPermission.mockResolvedValue(answer);
    expect(await createLocation('android').requestPosition()).toEqual({ status: 'denied' });
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('is not reported as denied when the request itself fails', async () => {
    requestPermission.mockRejectedValue(new Error('Not attached to an Activity'));
    expect(await createLocation('android').requestPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('the iOS permission', () => {
  test('is answered before the position timeout starts', async () => {
    geolocation.requestAuthorization.mockImplementation(() => {});
    const result = createLocation('ios').requestPosition();
    await new Promise(setImmediate);
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();

    const [grantPermission] = geolocation.requestAuthorization.mock.lastCall;
    grantPermission();
    expect(await result).toMatchObject({ status: 'located' });
  });

  test('is awaited once, because the library does not call back a second time', async () => {
    const location = createLocation('ios');
    await location.requestPosition();
    geolocation.requestAuthorization.mockImplementation(() => {});
    expect(await location.requestPosition()).toMatchObject({ status: 'located' });
  });

  test('is reported as denied after a refusal', async () => {
    geolocation.requestAuthorization.mockImplementation((_onSuccess, onError) => onError());
    mockPositionError(ERROR_CODES.PERMISSION_DENIED);
    expect(await createLocation('ios').requestPosition()).toEqual({ status: 'denied' });
  });
});

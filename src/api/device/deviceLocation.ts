import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../utils/time/durations';
import type { Location, LocationFix } from '../ports';

/** A fix from the network is good to about 100 m, and unlike GPS it comes in a basement too. */
const FIX_OPTIONS = { enableHighAccuracy: false, timeout: 20 * SECOND_MS, maximumAge: MINUTE_MS };

/** The library would ask again at every fix if the user allowed only an approximate location. */
async function isAllowedOnAndroid(mayAsk: boolean): Promise<boolean> {
  const approximate = 'android.permission.ACCESS_COARSE_LOCATION';
  if (await PermissionsAndroid.check(approximate)) return true;
  // Even a refused request pauses the app, and each return to the foreground would make another.
  if (!mayAsk) return false;
  const results = await PermissionsAndroid.requestMultiple([
    approximate,
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
  return results[approximate] === 'granted';
}

async function findFix(mayAsk: boolean): Promise<LocationFix> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await isAllowedOnAndroid(mayAsk))) return { status: 'denied' };
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', point: { lat: coords.latitude, lon: coords.longitude } }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      FIX_OPTIONS,
    ),
  );
}

export const deviceLocation: Location = {
  current: ({ mayAsk }) => findFix(mayAsk).catch(() => ({ status: 'unavailable' })),
  openSettings: () => void Linking.openSettings(),
};

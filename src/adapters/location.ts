import * as ExpoLocation from 'expo-location';

import type { Location, PositionResult } from '@/services';

const POSITION_TIMEOUT_MS = 30_000;
/** A last known position within these limits is returned without waiting for a new fix. */
const RECENT_POSITION_LIMITS = { maxAge: 30_000, requiredAccuracy: 50 };

/** Resolves to null on failure, or after POSITION_TIMEOUT_MS: expo-location has no timeout. */
async function readCurrentPosition(): Promise<ExpoLocation.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => {
      resolve(null);
    }, POSITION_TIMEOUT_MS);
  });
  try {
    const position = ExpoLocation.getCurrentPositionAsync({
      // Below High, Android uses only Wi-Fi and cell towers, and finds nothing without a signal.
      accuracy: ExpoLocation.Accuracy.High,
      // Declining Google's Location Accuracy dialog rejects the request, although GPS works.
      mayShowUserSettingsDialog: false,
    });
    return await Promise.race([position, timeout]);
  } catch {
    // expo-location rejects when location services are off or no provider has a fix.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function requestPosition(): Promise<PositionResult> {
  try {
    // With approximate access, Android would answer each request with another dialog.
    const currentPermission = await ExpoLocation.getForegroundPermissionsAsync();
    const permission = currentPermission.granted
      ? currentPermission
      : await ExpoLocation.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const position =
      (await ExpoLocation.getLastKnownPositionAsync(RECENT_POSITION_LIMITS)) ??
      (await readCurrentPosition()) ??
      (await ExpoLocation.getLastKnownPositionAsync());
    if (position === null) {
      return { status: 'unavailable' };
    }
    return {
      status: 'granted',
      lat: position.coords.latitude,
      lng: position.coords.longitude,
      accuracyM: position.coords.accuracy,
      timestamp: position.timestamp,
      isApproximate:
        permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
    };
  } catch {
    return { status: 'unavailable' };
  }
}

export const location: Location = {
  hasPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPosition,
};

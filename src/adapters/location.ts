import * as ExpoLocation from 'expo-location';

import type { Location, PositionResult } from '@/services';

const POSITION_TIMEOUT_MS = 30_000;
/** The emergency card reads the position out to rescuers, so a stale or coarse one is not reused. */
const LAST_POSITION_LIMITS = { maxAge: 60_000, requiredAccuracy: 50 };

/** Resolves to null after POSITION_TIMEOUT_MS, since expo-location has no timeout of its own. */
async function readCurrentPosition(): Promise<ExpoLocation.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => {
      resolve(null);
    }, POSITION_TIMEOUT_MS);
  });
  try {
    // Below High, Android uses only Wi-Fi and cell towers, and finds nothing without a signal.
    const accuracy = ExpoLocation.Accuracy.High;
    return await Promise.race([ExpoLocation.getCurrentPositionAsync({ accuracy }), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function requestPosition(): Promise<PositionResult> {
  try {
    const permission = await ExpoLocation.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const position =
      (await ExpoLocation.getLastKnownPositionAsync(LAST_POSITION_LIMITS)) ??
      (await readCurrentPosition());
    if (position === null) {
      return { status: 'unavailable' };
    }
    return { status: 'granted', lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    // expo-location rejects when location services are off or no provider has a fix.
    return { status: 'unavailable' };
  }
}

export const location: Location = {
  hasPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPosition,
};

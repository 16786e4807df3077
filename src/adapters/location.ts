import * as ExpoLocation from 'expo-location';

import type { Location, PositionResult } from '@/services';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

/** Resolves to null after POSITION_TIMEOUT_MS, since expo-location has no timeout of its own. */
async function readCurrentPosition(): Promise<ExpoLocation.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => {
      resolve(null);
    }, POSITION_TIMEOUT_MS);
  });
  try {
    const accuracy = ExpoLocation.Accuracy.Balanced;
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
      (await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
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

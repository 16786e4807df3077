import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import type { MapService, MapViewProps } from '@/services';

import { MapboxView } from './MapboxView';

/** Mapbox's Android SDK throws when a map is created with a blank token, even for a local style. */
const PLACEHOLDER_TOKEN = 'pk.unset';

/** Without `accessToken`, the pins are drawn over a blank local style. */
export function createMap(accessToken: string | undefined): MapService {
  void setAccessToken(accessToken || PLACEHOLDER_TOKEN).then(() => {
    // Telemetry would send the user's position to Mapbox.
    setTelemetryEnabled(false);
  });
  function View(props: MapViewProps): ReactElement {
    return <MapboxView {...props} hasAccessToken={Boolean(accessToken)} />;
  }
  return { View };
}

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import type { MapService, MapViewProps } from '@/services';

import { MapboxView } from './MapboxView';

/** Without `accessToken`, the pins are drawn over a blank local style. */
export function createMap(accessToken: string | undefined): MapService {
  void setAccessToken(accessToken ?? '').then(() => {
    // Telemetry would send the user's position to Mapbox.
    setTelemetryEnabled(false);
  });
  function View(props: MapViewProps): ReactElement {
    return <MapboxView {...props} hasAccessToken={Boolean(accessToken)} />;
  }
  return { View };
}

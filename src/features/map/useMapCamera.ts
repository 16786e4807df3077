import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { catalogCenterQuery } from '@/features/summits';
import type { Coordinates } from '@/lib/geo';
import type { MapCamera } from '@/services';

import type { Place } from './api';
import { useRequestPosition } from './usePosition';

export const ZOOM_LEVELS = { area: 7.6, range: 8.8, place: 9.2, summit: 11, position: 12.5 };
/** The Alps, for an empty catalog and no home area. */
const FALLBACK_CAMERA: MapCamera = { lat: 46.3, lng: 8.2, zoom: 6 };

interface MapCameraState {
  /** Null until the first position is known. */
  camera: MapCamera | null;
  moveCamera: (position: Coordinates, zoom: number) => void;
  /** Centers on the phone, else on `searchedPlace`, the home area or the densest part of the catalog. */
  locateUser: (searchedPlace: Place | null) => Promise<void>;
  isLocating: boolean;
}

export function useMapCamera(): MapCameraState {
  const { homeLat, homeLng, homeName } = useCurrentUser();
  const centerQuery = useQuery(catalogCenterQuery);
  const requestPosition = useRequestPosition();
  const [chosenCamera, setChosenCamera] = useState<MapCamera | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [hasReportedDenial, setHasReportedDenial] = useState(false);

  const hasHome = homeLat !== null && homeLng !== null;
  const { lat, lng } = hasHome ? { lat: homeLat, lng: homeLng } : (centerQuery.data?.center ?? {});
  const defaultCamera = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? FALLBACK_CAMERA
        : { lat, lng, zoom: hasHome ? ZOOM_LEVELS.area : ZOOM_LEVELS.range },
    [lat, lng, hasHome],
  );
  const isWaitingForCenter =
    !hasHome && centerQuery.isLoading && centerQuery.errorUpdateCount === 0;

  function moveCamera(position: Coordinates, zoom: number): void {
    setChosenCamera({ lat: position.lat, lng: position.lng, zoom });
  }

  async function locateUser(searchedPlace: Place | null): Promise<void> {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);
    if (result.status === 'granted') {
      moveCamera(result, ZOOM_LEVELS.range);
      return;
    }
    if (searchedPlace) moveCamera(searchedPlace, ZOOM_LEVELS.place);
    else moveCamera(defaultCamera, defaultCamera.zoom);

    const isDenied = result.status === 'denied';
    if (isDenied && hasReportedDenial) return;
    setHasReportedDenial(isDenied);
    const shownName = searchedPlace?.name ?? homeName;
    const cause = isDenied ? 'Location is off for Firnline.' : 'Your position isn’t available.';
    showToast({
      message: `${cause} ${shownName ? `Showing ${shownName}.` : 'Search for a place instead.'}`,
    });
  }

  return {
    camera: chosenCamera ?? (isWaitingForCenter ? null : defaultCamera),
    moveCamera,
    locateUser,
    isLocating,
  };
}

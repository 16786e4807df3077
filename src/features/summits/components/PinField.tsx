import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Badge, FormTextField, IconButton } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { parseCoordinates } from '@/lib/coordinates';
import type { Coordinates } from '@/lib/geo';
import { useServices, type MapCamera } from '@/services';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { catalogCenterQuery } from '../api';
import {
  formatPosition,
  type PersonalSummitFields,
  type PersonalSummitInput,
} from '../personalSummitForm';

const MAP_HEIGHT = 190;
const AREA_ZOOM = 8;
const PIN_ZOOM = 11;
const WORLD_CAMERA: MapCamera = { lat: 30, lng: 8, zoom: 0 };

interface PinFieldProps {
  control: Control<PersonalSummitInput, unknown, PersonalSummitFields>;
  /** Where the map opens without a pin. */
  center?: Coordinates;
}

/** Shows `center`, else the home area, else the densest part of the catalog, else the world. */
function useAreaCamera(center: Coordinates | undefined): MapCamera {
  const { homeLat, homeLng } = useCurrentUser();
  const catalogCenter = useQuery(catalogCenterQuery).data?.center;
  const lat = center?.lat ?? homeLat ?? catalogCenter?.lat;
  const lng = center?.lng ?? homeLng ?? catalogCenter?.lng;
  return useMemo(
    () => (lat === undefined || lng === undefined ? WORLD_CAMERA : { lat, lng, zoom: AREA_ZOOM }),
    [lat, lng],
  );
}

/** A position, as a pin on a map and as text. Either one sets the other. */
export function PinField({ control, center }: PinFieldProps): ReactElement {
  const styles = useStyles();
  const { map, location } = useServices();
  const { field } = useController({ control, name: 'position' });
  const position = useMemo(() => parseCoordinates(field.value) ?? undefined, [field.value]);
  const areaCamera = useAreaCamera(center);
  const [pinCamera, setPinCamera] = useState(() => position && { ...position, zoom: PIN_ZOOM });
  const [isBasemapAvailable, setIsBasemapAvailable] = useState(true);
  const [isLocationUnavailable, setIsLocationUnavailable] = useState(false);

  function centerOnText(text: string): void {
    const typedPosition = parseCoordinates(text);
    if (typedPosition) setPinCamera({ ...typedPosition, zoom: PIN_ZOOM });
  }

  async function pinOwnPosition(): Promise<void> {
    const result = await location.requestPosition();
    setIsLocationUnavailable(result.status !== 'granted');
    if (result.status !== 'granted') return;
    field.onChange(formatPosition(result));
    setPinCamera({ lat: result.lat, lng: result.lng, zoom: PIN_ZOOM });
  }

  return (
    <>
      <View style={styles.frame}>
        <map.View
          label="Map for the pin"
          camera={pinCamera ?? areaCamera}
          place={position}
          onPress={(pressedPosition) => {
            field.onChange(formatPosition(pressedPosition));
          }}
          onBasemapChange={setIsBasemapAvailable}
        />
        <View style={styles.overlay}>
          <Badge
            label={isBasemapAvailable ? 'Tap to place the pin' : 'Map unavailable'}
            icon={isBasemapAvailable ? 'location-outline' : 'map-outline'}
            style={styles.badge}
          />
          <IconButton
            icon="navigate-outline"
            label="Use my position"
            variant="floating"
            onPress={pinOwnPosition}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="position"
        label="Coordinates"
        placeholder="e.g. 46.979, 8.253"
        hint={
          isLocationUnavailable ? 'Your position isn’t available. Tap the map instead.' : undefined
        }
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        autoCapitalize="characters"
        autoCorrect={false}
        isFigure
        onChangeText={centerOnText}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  overlay: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  badge: { pointerEvents: 'none' },
}));

import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { MiniMap } from '@/components/shared';
import { FormTextField, Icon, Notice, Text } from '@/components/ui';
import { useLengthFormatter } from '@/lib/length';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { createStyles, radius, spacing } from '@/theme';

import { createNearbyPlaceAndSummitsQuery } from '../api';
import { findNearbySummits } from '../loadedSummits';
import {
  isSamePosition,
  parsePosition,
  type SummitFormInput,
  type SummitFormOutput,
} from '../summitForm';
import type { Summit } from '../types';

const MAP_HEIGHT = 140;
const DUPLICATE_RADIUS_KM = 0.2;
// The decimal pad of iOS has no minus sign.
const DEGREES_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PositionFieldsProps {
  control: Control<SummitFormInput, unknown, SummitFormOutput>;
  /** The summit being edited. */
  summit: Summit | undefined;
}

/** The coordinates, with what follows from them: a preview, a duplicate warning and the time zone. */
export function PositionFields({ control, summit }: PositionFieldsProps): ReactElement {
  const styles = useStyles();
  const { formatAltitude } = useLengthFormatter();
  const [lat, lng, difficulty] = useWatch({ control, name: ['lat', 'lng', 'difficulty'] });
  const position = useDebouncedValue(useMemo(() => parsePosition(lat, lng), [lat, lng]));
  const { data: nearby } = useQuery(createNearbyPlaceAndSummitsQuery(position));
  const nearestPlace = nearby?.nearestPlace;
  const otherSummits = nearby?.summits.filter(
    ({ id, isPersonal }) => id !== summit?.id && !isPersonal,
  );
  const duplicate =
    position && findNearbySummits(otherSummits ?? [], position, DUPLICATE_RADIUS_KM)[0]?.summit;
  const defaultTimeZone =
    summit && position && isSamePosition(summit, position)
      ? summit.timeZone
      : nearestPlace?.timeZone;

  return (
    <>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="lat"
          label="Latitude"
          placeholder="e.g. 45.98"
          keyboardType={DEGREES_KEYBOARD}
          isFigure
          style={styles.column}
        />
        <FormTextField
          control={control}
          name="lng"
          label="Longitude"
          placeholder="e.g. 7.66"
          keyboardType={DEGREES_KEYBOARD}
          isFigure
          style={styles.column}
        />
      </View>
      {position ? (
        <MiniMap {...position} difficulty={difficulty} label="Map preview" height={MAP_HEIGHT} />
      ) : (
        <View style={styles.emptyPreview}>
          <Icon name="map-outline" size={26} color="textSecondary" />
          <Text variant="secondary" align="center">
            Enter the position to see it on the map.
          </Text>
        </View>
      )}
      {duplicate && (
        <Notice
          tone="warning"
          title="Another summit is within 200 m"
          message={`${duplicate.name}, ${formatAltitude(duplicate.altitudeM)}, is already ${duplicate.isArchived ? 'in the archive' : 'on the map'}. Check that this is a different one.`}
        />
      )}
      <FormTextField
        control={control}
        name="timeZone"
        label="Time zone"
        placeholder={defaultTimeZone ?? 'Follows the position'}
        hint={
          nearestPlace &&
          `The nearest place is ${nearestPlace.name}, ${nearestPlace.country}. Type a zone only to correct this one.`
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.gap },
  column: { flex: 1 },
  emptyPreview: {
    height: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));

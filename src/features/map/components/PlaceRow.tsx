import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow, Text, type RowPosition } from '@/components/ui';
import { spacing } from '@/theme';

import type { Place } from '../api';

interface PlaceRowProps {
  place: Place;
  position?: RowPosition;
  onPress: (place: Place) => void;
}

export function PlaceRow({ place, position, onPress }: PlaceRowProps): ReactElement {
  return (
    <ListRow
      title={place.name}
      subtitle={[place.region, place.country].filter(Boolean).join(', ')}
      leading={<IconTile icon="location-outline" tone="accent" size={44} />}
      position={position}
      onPress={() => {
        onPress(place);
      }}
    />
  );
}

/** The attribution that the gazetteer's license requires. */
export function PlaceCredit(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
      Places from GeoNames, CC BY 4.0
    </Text>
  );
}

const styles = StyleSheet.create({ credit: { paddingVertical: spacing.md } });

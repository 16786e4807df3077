import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummitArtwork } from '@/components/shared';
import { Button, GroupLabel, ListGroup, ListRow } from '@/components/ui';
import { useLengthFormatter } from '@/lib/length';
import { spacing } from '@/theme';

import type { NearbySummit } from '../loadedSummits';
import type { Summit } from '../types';

/** Below this, a distance would read "0 km". */
const SAME_POSITION_KM = 0.1;

interface NearbySummitListProps {
  title: string;
  nearbySummits: NearbySummit[];
  actionLabel: string;
  onSelect: (summit: Summit) => unknown;
}

/** The summits that a new one may duplicate. It renders nothing if there are none. */
export function NearbySummitList({
  title,
  nearbySummits,
  actionLabel,
  onSelect,
}: NearbySummitListProps): ReactElement | null {
  const { formatAltitude, formatDistance } = useLengthFormatter();
  if (nearbySummits.length === 0) return null;
  return (
    <View>
      <GroupLabel label={title} style={styles.label} />
      <ListGroup>
        {nearbySummits.map(({ summit, distanceKm }) => {
          const { id, name, altitudeM, difficulty } = summit;
          const distance =
            distanceKm < SAME_POSITION_KM ? 'right here' : `${formatDistance(distanceKm)} away`;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={`${formatAltitude(altitudeM)} · ${distance}`}
              leading={
                <SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={40} />
              }
              action={
                <Button
                  label={actionLabel}
                  accessibilityLabel={`${actionLabel}: ${name}`}
                  variant="secondary"
                  size="small"
                  onPress={() => onSelect(summit)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacing.xs } });

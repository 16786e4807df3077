import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradeBadge, SummitArtwork } from '@/components/shared';
import { ListRow, Text, type RowPosition } from '@/components/ui';
import { formatGrade } from '@/lib/difficulties';
import { useLengthFormatter } from '@/lib/length';

import type { Summit } from '../types';

interface SummitRowProps {
  summit: Summit;
  position?: RowPosition;
  onPress: (summit: Summit) => void;
}

export function SummitRow({ summit, position, onPress }: SummitRowProps): ReactElement {
  const { id, name, altitudeM, difficulty, region } = summit;
  const altitude = useLengthFormatter().formatAltitude(altitudeM);
  return (
    <ListRow
      title={name}
      label={`${name}, ${altitude}, ${formatGrade(difficulty)}, ${region}`}
      leading={<SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={44} />}
      subtitle={
        <Text variant="secondary" numberOfLines={1} style={styles.subtitle}>
          <Text variant="figureSmall" color="textSecondary">
            {altitude}
          </Text>
          {` · ${region}`}
        </Text>
      }
      trailing={<GradeBadge difficulty={difficulty} />}
      position={position}
      onPress={() => {
        onPress(summit);
      }}
    />
  );
}

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });

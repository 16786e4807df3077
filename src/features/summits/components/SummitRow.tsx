import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { GradeBadge, SummitArtwork } from '@/components/shared';
import { Icon, ListRow, Text, type RowPosition } from '@/components/ui';
import { formatGrade } from '@/lib/difficulties';
import { useLengthFormatter } from '@/lib/length';
import { spacing } from '@/theme';

import { formatLocation } from '../formatters';
import { findMatchedAlternateName } from '../searchSummits';
import type { Summit } from '../types';

interface SummitRowProps {
  summit: Summit;
  /** The row adds the alternate name that this text matches. */
  searchText?: string;
  isPending?: boolean;
  position?: RowPosition;
  onPress: (summit: Summit) => void;
}

export function SummitRow({
  summit,
  searchText = '',
  isPending = false,
  position,
  onPress,
}: SummitRowProps): ReactElement {
  const { id, altitudeM, difficulty, isPersonal } = summit;
  const alternateName = findMatchedAlternateName(summit, searchText);
  const name = alternateName ? `${summit.name} (${alternateName})` : summit.name;
  const location = formatLocation(summit);
  const altitude = useLengthFormatter().formatAltitude(altitudeM);
  const labelParts = [
    name,
    altitude,
    formatGrade(difficulty),
    location,
    isPersonal && 'added by a climber',
    isPending && 'pending',
  ];
  return (
    <ListRow
      title={name}
      label={labelParts.filter(Boolean).join(', ')}
      leading={<SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={44} />}
      subtitle={
        <View style={styles.subtitle}>
          {isPersonal && <Icon name="person-circle-outline" size={15} color="accent" />}
          <Text variant="secondary" numberOfLines={1} style={styles.details}>
            <Text variant="figureSmall" color="textSecondary">
              {altitude}
            </Text>
            {` · ${location}`}
          </Text>
        </View>
      }
      trailing={isPending ? <PendingBadge /> : <GradeBadge difficulty={difficulty} />}
      position={position}
      onPress={() => {
        onPress(summit);
      }}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { flexShrink: 1 },
});

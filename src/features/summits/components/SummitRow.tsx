import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PendingBadge } from '@/components/query';
import { GradeBadge, SummitArtwork } from '@/components/shared';
import { ListRow, Text, type RowPosition } from '@/components/ui';
import { formatGrade } from '@/lib/difficulties';
import { useLengthFormatter } from '@/lib/length';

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
  return (
    <ListRow
      title={name}
      titleSuffix={isPersonal ? 'personal' : undefined}
      label={`${name}, ${altitude}, ${formatGrade(difficulty)}, ${location}${isPersonal ? ', personal' : ''}${isPending ? ', pending' : ''}`}
      leading={<SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={44} />}
      subtitle={
        <Text variant="secondary" numberOfLines={1} style={styles.subtitle}>
          <Text variant="figureSmall" color="textSecondary">
            {altitude}
          </Text>
          {` · ${location}`}
        </Text>
      }
      trailing={isPending ? <PendingBadge /> : <GradeBadge difficulty={difficulty} />}
      position={position}
      onPress={() => {
        onPress(summit);
      }}
    />
  );
}

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });

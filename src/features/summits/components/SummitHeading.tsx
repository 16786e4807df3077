import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { GradeBadge } from '@/components/shared';
import { StatColumn, Text } from '@/components/ui';
import { formatCoordinates } from '@/lib/geo';
import { useLengthFormatter } from '@/lib/length';
import { spacing } from '@/theme';

import type { Summit } from '../types';

interface SummitHeadingProps {
  summit: Summit;
  isPending?: boolean;
}

export function SummitHeading({ summit, isPending = false }: SummitHeadingProps): ReactElement {
  const { formatAltitude } = useLengthFormatter();
  const { name, region, altitudeM, difficulty } = summit;
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading">
        {name}
      </Text>
      <View style={styles.subtitle}>
        {region !== '' && (
          <Text color="textSecondary" style={styles.region}>
            {region}
          </Text>
        )}
        {isPending && <PendingBadge />}
      </View>
      <View style={styles.stats}>
        <StatColumn label="Altitude" value={formatAltitude(altitudeM)} />
        <StatColumn label="Grade" value={<GradeBadge difficulty={difficulty} />} />
        <StatColumn label="Position" value={formatCoordinates(summit)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  region: { flexShrink: 1 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
});

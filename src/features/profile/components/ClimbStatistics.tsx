import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, StatColumn } from '@/components/ui';
import { useLengthFormatter } from '@/lib/length';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme';

const NO_VALUE = '–';

/** Shows dashes until `profile` has loaded. */
export function ClimbStatistics({
  profile,
}: {
  profile?: Schemas['ClimberProfile'];
}): ReactElement {
  const { formatAltitude } = useLengthFormatter();
  const highestAltitudeM = profile?.highestAltitudeM ?? null;
  return (
    <Card style={styles.card}>
      <StatColumn
        style={styles.column}
        label="Outings"
        value={profile ? formatNumber(profile.completedOutingCount) : NO_VALUE}
      />
      <StatColumn
        style={styles.column}
        label="Summits"
        value={profile ? formatNumber(profile.summitCount) : NO_VALUE}
      />
      <StatColumn
        style={styles.column}
        label="Highest"
        value={highestAltitudeM === null ? NO_VALUE : formatAltitude(highestAltitudeM)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.lg },
  column: { flexGrow: 1 },
});

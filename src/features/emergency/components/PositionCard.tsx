import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Badge, Button, Card, IconTile, ListGroup, ListRow, Notice, Text } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { useUnitSystem } from '@/lib/preferences';
import type { Position } from '@/services';
import { spacing } from '@/theme';

import {
  formatAccuracy,
  formatAge,
  formatPosition,
  formatSummitDistance,
  isPrecise,
  isStale,
} from '../position';
import type { RescueContext } from '../useRescueContext';

const MISSING_POSITION_TEXTS = {
  idle: { message: 'GPS works without a signal', action: 'Show' },
  denied: { message: 'Allow location for Firnline', action: 'Settings' },
  unavailable: { message: 'Turn location on, and try under open sky', action: 'Retry' },
};

export function PositionCard({ context }: { context: RescueContext }): ReactElement {
  const { positionResult, isLocating, requestPosition } = context;
  if (positionResult?.status === 'granted') {
    return <KnownPosition position={positionResult} context={context} />;
  }
  const status = positionResult?.status ?? 'idle';
  const { message, action } = MISSING_POSITION_TEXTS[status];
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="locate" tone="accent" />}
        title="Your position"
        subtitle={isLocating ? 'Looking for satellites…' : message}
        action={
          <Button
            label={action}
            accessibilityLabel={status === 'idle' ? 'Show my position' : undefined}
            variant="secondary"
            size="small"
            isLoading={isLocating}
            onPress={status === 'denied' ? (): unknown => Linking.openSettings() : requestPosition}
          />
        }
      />
    </ListGroup>
  );
}

interface KnownPositionProps {
  position: Position;
  context: RescueContext;
}

function KnownPosition({ position, context }: KnownPositionProps): ReactElement {
  const { nearbySummit, isLocating, requestPosition } = context;
  const unitSystem = useUnitSystem();
  const now = useNow();
  const isOld = isStale(position, now);
  const place = nearbySummit && formatSummitDistance(position, nearbySummit, unitSystem);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="label" role="heading" style={styles.growing}>
            Your position
          </Text>
          <Badge
            label={formatAccuracy(position, unitSystem)}
            tone={isPrecise(position) && !isOld ? 'success' : 'warning'}
          />
        </View>
        <Text selectable variant="figureLarge" style={styles.coordinates}>
          {/* A non-breaking space keeps each hemisphere on the line of its number. */}
          {formatPosition(position).replace(/ ([NSEW])/g, '\u00A0$1')}
        </Text>
        <View style={styles.row}>
          <Text variant="secondary" color={isOld ? 'warning' : undefined} style={styles.growing}>
            {place ? `${place} · ` : 'Measured '}
            {formatAge(position, now)}
          </Text>
          <Button
            label="Update"
            accessibilityLabel="Update my position"
            variant="text"
            size="small"
            isLoading={isLocating}
            onPress={requestPosition}
            style={styles.update}
          />
        </View>
      </Card>
      {position.isApproximate ? (
        <Notice
          tone="warning"
          message="This position is approximate, and can be kilometres off. Turn on precise location for Firnline."
          actionLabel="Settings"
          onAction={() => Linking.openSettings()}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
  coordinates: { fontSize: 22 },
  update: { marginVertical: -spacing.md },
});

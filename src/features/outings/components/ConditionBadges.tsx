import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';

import { HAZARDS, listHazards, OVERNIGHT_DESCRIPTIONS } from '../conditionFormatters';
import { getConditions } from '../conditions';
import type { Outing } from '../types';

export function ConditionBadges({ outing }: { outing: Outing }): ReactElement {
  const conditions = getConditions(outing);
  const hazards = listHazards(conditions);
  const isAssumed = HAZARDS.every(({ name }) => outing[name] === null);
  return (
    <View style={styles.badges} testID="condition-badges">
      {hazards.map(({ name, label, icon }) => (
        <Badge key={name} label={label} icon={icon} tone="accent" />
      ))}
      {hazards.length === 0 && <Badge label="No snow" />}
      <Badge label={OVERNIGHT_DESCRIPTIONS[conditions.overnight]} />
      {isAssumed && (
        <Text variant="caption" color="textSecondary">
          assumed
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

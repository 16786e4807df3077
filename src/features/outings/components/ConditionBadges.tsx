import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';

import { listHazards, OVERNIGHT_DESCRIPTIONS } from '../conditionFormatters';
import { getConditions } from '../conditions';
import type { Outing } from '../types';

export function ConditionBadges({ outing }: { outing: Outing }): ReactElement {
  const conditions = getConditions(outing);
  const hazards = listHazards(conditions);
  return (
    <View style={styles.badges}>
      {hazards.map(({ name, label, icon }) => (
        <Badge key={name} label={label} icon={icon} tone="accent" />
      ))}
      {hazards.length === 0 && (
        <Badge label={outing.hasSnow === null ? 'No snow assumed' : 'No snow'} />
      )}
      <Badge label={OVERNIGHT_DESCRIPTIONS[conditions.overnight]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

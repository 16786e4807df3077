import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { Notice, Text } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { GEAR_CATEGORY_LABELS, GEAR_CONDITION_LABELS } from '@/lib/labels';
import { useUnitSystem } from '@/lib/preferences';
import { spacing } from '@/theme';

import { findGearType } from '../catalog/gearTypes';
import { describeWarning } from '../history/describeWarning';
import { formatItemSuffix, formatItemWeight } from '../itemText';
import type { GearItem } from '../types';
import { getGearWarning } from '../warnings';
import { GearIcon } from './GearIcon';

const LONG_NAME_LENGTH = 20;

interface ItemHeadingProps {
  item: GearItem;
  today: CalendarDate;
  isPending?: boolean;
}

/** An item's icon, name and weight, above its safety warning. */
export function ItemHeading({ item, today, isPending }: ItemHeadingProps): ReactElement {
  const unitSystem = useUnitSystem();
  const warning = getGearWarning({ ...item, lentUntil: null }, { today });
  const typeName = findGearType(item.gearType)?.name;
  const facts = [
    typeName && typeName !== item.name ? typeName : GEAR_CATEGORY_LABELS[item.category],
    formatItemSuffix(item, item.quantity),
    (item.condition === 'new' || item.condition === 'worn') &&
      GEAR_CONDITION_LABELS[item.condition],
  ];
  return (
    <>
      <View style={styles.heading}>
        <GearIcon gearType={item.gearType} category={item.category} size={56} />
        <View style={styles.texts}>
          <Text
            variant={item.name.length > LONG_NAME_LENGTH ? 'subheading' : 'heading'}
            role="heading"
          >
            {item.name}
          </Text>
          <View style={styles.facts}>
            <Text color="textSecondary">
              {facts.filter(Boolean).join(' · ')}
              {item.weightG > 0 && ' · '}
              {item.weightG > 0 && (
                <Text variant="figure" color="textSecondary">
                  {formatItemWeight(item, unitSystem)}
                </Text>
              )}
            </Text>
            {isPending && <PendingBadge />}
          </View>
        </View>
      </View>
      {warning && (
        <Notice
          tone={warning.tone}
          title={warning.label}
          message={describeWarning(item, warning, today)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

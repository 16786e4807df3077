import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Field, SegmentedControl } from '@/components/ui';
import { createOptions } from '@/lib/labels';
import { spacing } from '@/theme';

import { describeAssumptions, HAZARDS, OVERNIGHT_LABELS } from '../conditionFormatters';
import { deriveConditions, type Conditions, type ConditionSources } from '../conditions';

const OVERNIGHT_OPTIONS = createOptions(OVERNIGHT_LABELS);

interface ConditionsFieldProps {
  sources: ConditionSources;
  onChange: (changes: Partial<Conditions>) => void;
}

/** Shows the conditions in force, says which are assumed, and changes one with a tap. */
export function ConditionsField({ sources, onChange }: ConditionsFieldProps): ReactElement {
  const conditions = deriveConditions(sources);
  const assumptions = describeAssumptions(sources);
  return (
    <Field label="Conditions" hint={assumptions && `${assumptions} Tap to change.`}>
      <View role="group" aria-label="Conditions" style={styles.chips}>
        {HAZARDS.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            isSelected={conditions[name]}
            onPress={() => onChange({ [name]: !conditions[name] })}
            style={styles.chip}
          />
        ))}
      </View>
      <SegmentedControl
        label="Night"
        role="radio"
        options={OVERNIGHT_OPTIONS}
        value={conditions.overnight}
        onChange={(overnight) => onChange({ overnight })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  chip: { flexGrow: 1 },
});

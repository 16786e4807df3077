import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { createOptions } from '@/lib/labels';
import { spacing } from '@/theme';

const FILTER_LABELS = { all: 'All', toPack: 'To pack', toGet: 'To get' };

export type PackFilter = keyof typeof FILTER_LABELS;

interface PackFilterChipsProps {
  /** A filter without a count is not offered. */
  counts: Partial<Record<PackFilter, number>>;
  value: PackFilter;
  onChange: (filter: PackFilter) => void;
}

export function PackFilterChips({ counts, value, onChange }: PackFilterChipsProps): ReactElement {
  const options = createOptions(FILTER_LABELS).filter(
    (option) => counts[option.value] !== undefined,
  );
  return (
    <View role="radiogroup" aria-label="Show" style={styles.filters}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={`${option.label} ${counts[option.value]}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Field, SegmentedControl, type SelectOption } from '@/components/ui';
import { usePreferences, type Appearance, type UnitSystem } from '@/lib/preferences';
import { spacing } from '@/theme';

const UNIT_OPTIONS: SelectOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const APPEARANCE_OPTIONS: SelectOption<Appearance>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettings(): ReactElement {
  const { unitSystem, setUnitSystem, appearance, setAppearance } = usePreferences();
  return (
    <Card style={styles.card}>
      <Field label="Units">
        <SegmentedControl
          role="radio"
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={setUnitSystem}
        />
      </Field>
      <Field label="Appearance">
        <SegmentedControl
          role="radio"
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.gap } });

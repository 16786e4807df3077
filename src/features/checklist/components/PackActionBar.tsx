import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import type { ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { useSuggestions } from '../useSuggestions';

interface PackActionBarProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
}

export function PackActionBar({ plan, openSheet }: PackActionBarProps): ReactElement {
  const suggestionCount = useSuggestions(plan)?.suggestions.length ?? 0;
  return (
    <View style={styles.row}>
      <Button
        label={suggestionCount > 0 ? formatCount(suggestionCount, 'suggestion') : 'Essentials'}
        variant="secondary"
        style={styles.button}
        onPress={() => openSheet({ name: 'suggestions' })}
      />
      <Button
        label="Add gear"
        icon="add"
        style={styles.button}
        onPress={() => openSheet({ name: 'picker' })}
      />
    </View>
  );
}

// The widths follow the labels, so that neither wraps at a large text size.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, useIsCompact } from '@/components/ui';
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
  const isCompact = useIsCompact();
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
        icon={isCompact ? undefined : 'add'}
        style={styles.button}
        onPress={() => openSheet({ name: 'picker' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Unlike ButtonRow's equal cells, these leave the longer label room for one line.
  button: { flexGrow: 1, flexShrink: 1 },
});

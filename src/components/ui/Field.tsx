import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Help under the control. An error replaces it. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above any control, and its error or hint under it. */
export function Field({
  label,
  error,
  hint,
  counter,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondaryMedium" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <Text variant="secondary" color="danger" role="alert" aria-live="polite">
                {error}
              </Text>
            ) : (
              <Text variant="secondary">{hint}</Text>
            )}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { lightPalette, radius, spacing } from '@/theme';

import { dialNumber } from '../dialNumber';

export function CallButton({ number, note }: { number: string; note?: string }): ReactElement {
  const label = `Call ${number}`;
  return (
    <View style={styles.block}>
      <Touchable label={label} onPress={() => void dialNumber(number)} style={styles.button}>
        <Icon name="call" size={21} color="onImage" />
        <Text variant="section" color="onImage">
          {label}
        </Text>
      </Touchable>
      {note ? (
        <Text variant="secondary" align="center">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 60,
    borderRadius: radius.pill,
    // The same red in both color schemes.
    backgroundColor: lightPalette.danger,
  },
});

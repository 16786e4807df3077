import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton, Screen, StackHeader } from '@/components/ui';
import { useUnitSystem } from '@/lib/preferences';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import { formatSharedPosition } from '../position';
import type { RescueContext } from '../useRescueContext';
import { CallButton } from './CallButton';

interface EmergencyLayoutProps {
  context: RescueContext;
  children: ReactNode;
}

/** A screen whose call button stays in view above the scrolling `children`. */
export function EmergencyLayout({ context, children }: EmergencyLayoutProps): ReactElement {
  const { positionResult, nearbySummit, country, rescueNumber } = context;
  const { sharing } = useServices();
  const unitSystem = useUnitSystem();
  const note = country?.rescueNumbers[0]?.note;
  const shareButton = positionResult?.status === 'granted' && (
    <IconButton
      icon="share-outline"
      label="Share my position"
      onPress={() =>
        sharing.shareText(
          formatSharedPosition(positionResult, nearbySummit, unitSystem, new Date()),
        )
      }
    />
  );
  return (
    <Screen
      header={
        <StackHeader title="Emergency" subtitle="Works with no network" actions={shareButton} />
      }
    >
      <View style={styles.call}>
        <CallButton number={rescueNumber} note={note} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  call: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});

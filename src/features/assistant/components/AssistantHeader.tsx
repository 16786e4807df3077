import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/components/query';
import { IconButton, MenuSheet, Notice, StackHeader, useConfirm } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import type { Quota } from '../types';

const MAX_SHOWN_REMAINING_COUNT = 5;

interface AssistantHeaderProps {
  quota: Quota | undefined;
  canClear: boolean;
  onClear: () => Promise<void>;
  onOpenEmergencyCard: () => void;
}

export function AssistantHeader({
  quota,
  canClear,
  onClear,
  onOpenEmergencyCard,
}: AssistantHeaderProps): ReactElement {
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this conversation?',
      message: 'Your questions and their answers are deleted on all your devices.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await onClear().catch(showErrorToast);
  }

  return (
    <>
      <StackHeader
        title="Assistant"
        subtitle={
          quota && quota.remainingCount <= MAX_SHOWN_REMAINING_COUNT
            ? `${formatCount(quota.remainingCount, 'question')} left today`
            : undefined
        }
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="Assistant options"
            onPress={() => {
              setIsMenuOpen(true);
            }}
          />
        }
      />
      <Notice
        tone="warning"
        icon="shield-checkmark"
        message="General advice only. In an emergency call 112 or your local rescue number."
        onPress={onOpenEmergencyCard}
        style={styles.disclaimer}
      />
      <MenuSheet
        title="Assistant"
        isOpen={isMenuOpen}
        onClose={() => {
          setIsMenuOpen(false);
        }}
        actions={[
          {
            label: 'Emergency card',
            description: 'Rescue number, position, first aid',
            icon: 'medkit-outline',
            onPress: onOpenEmergencyCard,
          },
          canClear && {
            label: 'Clear conversation',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmClear,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginHorizontal: spacing.margin, marginVertical: spacing.xs },
});

import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** 'left' gives a long title the width that centering reserves opposite the actions. */
  titleAlign?: 'center' | 'left';
  /** Defaults to going back in the navigator. */
  onBack?: () => void;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  actions,
  titleAlign = 'center',
  onBack,
  isModal = false,
}: StackHeaderProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.touchTarget);
  return (
    <View style={styles.header}>
      <View style={titleAlign === 'center' && { width: actionsWidth }}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? ((): void => navigation?.goBack())}
        />
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text variant="button" role="heading" align={titleAlign} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" align={titleAlign} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        style={styles.actions}
        onLayout={(event) => {
          // A covered screen can measure 0.
          setActionsWidth(Math.max(event.nativeEvent.layout.width, sizes.touchTarget));
        }}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.margin - 2,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
  },
});

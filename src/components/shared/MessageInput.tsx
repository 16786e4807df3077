import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { createStyles, fonts, sizes, spacing, useTheme } from '@/theme';

const MAX_FIELD_HEIGHT = 132;

interface MessageInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  canSend: boolean;
  onSend: () => unknown;
  isEditable?: boolean;
  /** A control before the field, such as a photo button. */
  leading?: ReactNode;
}

/** A field that grows with its text, and a send button. */
export function MessageInput({
  label,
  value,
  onChangeText,
  canSend,
  onSend,
  isEditable = true,
  leading,
}: MessageInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.field}>
        {/* An invisible copy sizes the field, so it also shrinks when the value is cleared. */}
        <Text aria-hidden style={[styles.text, styles.sizer]}>{`${value} `}</Text>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChangeText}
          readOnly={!isEditable}
          style={[styles.text, styles.input]}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        disabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_FIELD_HEIGHT,
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
  },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

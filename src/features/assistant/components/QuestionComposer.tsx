import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { createStyles, fonts, sizes, spacing, useTheme } from '@/theme';

const MAX_QUESTION_LENGTH = 1000;

interface QuestionComposerProps {
  text: string;
  isStreaming: boolean;
  isOnline: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onStop: () => void;
}

export function QuestionComposer({
  text,
  isStreaming,
  isOnline,
  onChangeText,
  onSend,
  onStop,
}: QuestionComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const canSend = isOnline && !isStreaming && text.trim() !== '';
  return (
    <View style={styles.composer}>
      <TextInput
        aria-label="Your question"
        placeholder="Ask about gear or safety"
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={canSend ? onSend : undefined}
        enterKeyHint="send"
        maxLength={MAX_QUESTION_LENGTH}
        style={styles.input}
      />
      {isStreaming ? (
        <IconButton icon="stop" label="Stop" variant="secondary" onPress={onStop} />
      ) : (
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!canSend}
          onPress={onSend}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    fontFamily: fonts.regular,
    fontSize: 16,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    color: colors.text,
    backgroundColor: colors.fill,
  },
}));

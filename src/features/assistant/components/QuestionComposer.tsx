import type { ReactElement } from 'react';

import { API_LIMITS } from '@/api/limits.gen';
import { MessageInput } from '@/components/shared/MessageInput';
import { IconButton, Notice } from '@/components/ui';
import { formatNumber } from '@/lib/numbers';
import { countCodePoints } from '@/lib/text';

const MAX_QUESTION_LENGTH = API_LIMITS.AssistantQuestion.text.maxLength;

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
  const isTooLong = countCodePoints(text) > MAX_QUESTION_LENGTH;
  return (
    <>
      {isTooLong ? (
        <Notice
          tone="danger"
          message={`Shorten your question to ${formatNumber(MAX_QUESTION_LENGTH)} characters.`}
        />
      ) : null}
      <MessageInput
        label="Ask a question"
        value={text}
        onChangeText={onChangeText}
        canSend={isOnline && !isStreaming && !isTooLong && text.trim() !== ''}
        onSend={onSend}
        leading={
          isStreaming ? (
            <IconButton icon="stop" label="Stop" variant="secondary" onPress={onStop} />
          ) : null
        }
      />
    </>
  );
}

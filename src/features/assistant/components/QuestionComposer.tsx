import type { ReactElement } from 'react';

import { MessageInput } from '@/components/shared/MessageInput';
import { IconButton, Notice } from '@/components/ui';
import { countCodePoints } from '@/lib/text';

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
  const isTooLong = countCodePoints(text) > MAX_QUESTION_LENGTH;
  return (
    <>
      {isTooLong ? (
        <Notice tone="danger" message="Shorten your question to 1,000 characters." />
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

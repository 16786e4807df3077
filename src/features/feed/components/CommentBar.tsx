import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { MessageInput } from '@/components/shared/MessageInput';
import { Text } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { createTextSchema } from '@/lib/forms';
import { createId } from '@/lib/id';
import { useWriteQueue } from '@/sync';

import { FEED_LIMITS } from '../types';
import { createCommentWrite } from '../writes';

const commentSchema = createTextSchema(FEED_LIMITS.commentLength);

interface CommentBarProps {
  postId: string;
  text: string;
  onChangeText: (update: (text: string) => string) => void;
}

/** Queues a comment. A refused one returns to the input, with the reason above it. */
export function CommentBar({ postId, text, onChangeText }: CommentBarProps): ReactElement {
  const queue = useWriteQueue();
  const { id, displayName, level, photoUrl } = useCurrentUser();
  const [refusal, setRefusal] = useState<string>();
  const { data: body, error } = commentSchema.safeParse(text);
  const errorMessage = error?.issues[0]?.message ?? refusal;

  async function sendComment(): Promise<void> {
    if (!body) return;
    setRefusal(undefined);
    onChangeText(() => '');
    try {
      await queue.submit(createCommentWrite, {
        id: createId(),
        postId,
        author: { id, displayName, level, photoUrl },
        body,
        createdAt: new Date().toISOString(),
      });
    } catch (submitError) {
      onChangeText((newText) => `${body}\n${newText}`.trim());
      setRefusal(getErrorMessage(submitError));
    }
  }

  return (
    <>
      {errorMessage && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
      <MessageInput
        label="Add a comment"
        value={text}
        onChangeText={(newText) => onChangeText(() => newText)}
        canSend={Boolean(body)}
        onSend={sendComment}
      />
    </>
  );
}

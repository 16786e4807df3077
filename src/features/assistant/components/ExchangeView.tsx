import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Notice, Text } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

import { isLimitError } from '../api';
import type { Exchange, Question } from '../types';
import { AnswerView } from './AnswerView';

interface ExchangeViewProps {
  exchange: Exchange;
  onRetry: (question: Question) => unknown;
  summitId: string | undefined;
  onChooseOuting: (questionId: string, outingId: string) => void;
}

export function ExchangeView({
  exchange,
  onRetry,
  summitId,
  onChooseOuting,
}: ExchangeViewProps): ReactElement {
  const styles = useStyles();
  const { question, status, answerText, error } = exchange;
  const retry = (): unknown => onRetry(question);
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable color="onAccent">
          {question.text}
        </Text>
      </View>
      {answerText !== '' || status === 'streaming' ? (
        <AnswerView
          exchange={exchange}
          summitId={summitId}
          onChooseOuting={(outingId) => onChooseOuting(question.id, outingId)}
        />
      ) : null}
      {status === 'stopped' ? (
        <Notice
          tone="neutral"
          message="You stopped this answer."
          actionLabel="Retry"
          onAction={retry}
        />
      ) : null}
      {status === 'failed' ? (
        <Notice
          tone="danger"
          message={
            isLimitError(error) ? 'Not answered: no questions left today.' : getErrorMessage(error)
          }
          actionLabel="Retry"
          onAction={retry}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  exchange: { gap: spacing.gap, paddingTop: spacing.gap },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
}));

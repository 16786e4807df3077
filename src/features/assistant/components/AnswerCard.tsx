import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Skeleton, Text } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

import { parseAnswerBlocks, type AnswerBlock } from '../answerBlocks';
import type { AnswerKind } from '../types';
import { BulletItem } from './BulletItem';

interface AnswerCardProps {
  /** Empty until the first delta arrives. */
  text: string;
  kind?: AnswerKind;
  onOpenEmergencyCard: () => void;
}

export function AnswerCard({ text, kind, onOpenEmergencyCard }: AnswerCardProps): ReactElement {
  const styles = useStyles();
  const isEmergency = kind === 'emergency';
  if (text === '') {
    return (
      <Card>
        <View accessible role="progressbar" aria-label="Finding an answer" style={styles.content}>
          <Skeleton width="55%" height={16} />
          <Skeleton height={12} />
          <Skeleton width="80%" height={12} />
        </View>
      </Card>
    );
  }
  return (
    <Card style={isEmergency && styles.emergency} testID="assistant-answer">
      <View aria-live="polite" style={styles.content}>
        {isEmergency ? (
          <Button
            label="Call for rescue"
            icon="call"
            variant="danger"
            onPress={onOpenEmergencyCard}
          />
        ) : null}
        {parseAnswerBlocks(text).map((block, index) => (
          <Block key={index} block={block} isEmergency={isEmergency} />
        ))}
      </View>
    </Card>
  );
}

function Block({ block, isEmergency }: { block: AnswerBlock; isEmergency: boolean }): ReactElement {
  const styles = useStyles();
  switch (block.type) {
    case 'advice':
      return <Text variant="secondary">{block.text}</Text>;
    case 'heading':
      return (
        <Text
          role="heading"
          variant="bodyStrong"
          color={isEmergency ? 'danger' : 'text'}
          style={styles.heading}
        >
          {block.text}
        </Text>
      );
    case 'listItem':
      return <BulletItem text={block.text} />;
    case 'paragraph':
      return <Text selectable>{block.text}</Text>;
  }
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm },
  heading: { marginTop: spacing.xs, fontSize: 16 },
  emergency: { borderWidth: 1.5, borderColor: colors.danger },
}));

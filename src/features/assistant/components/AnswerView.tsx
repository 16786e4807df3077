import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text } from '@/components/ui';
import { EmergencyReply } from '@/features/emergency';
import { useUnitSystem } from '@/lib/preferences';
import { spacing } from '@/theme';

import { parseAnswerBlocks, type AnswerBlock } from '../answerBlocks';
import { DataCard } from '../cards/DataCard';
import { addImperialUnits } from '../imperialUnits';
import type { Exchange } from '../types';
import { BulletItem } from './BulletItem';

interface AnswerViewProps {
  exchange: Exchange;
  summitId: string | undefined;
  onChooseOuting: (outingId: string) => void;
}

export function AnswerView({ exchange, summitId, onChooseOuting }: AnswerViewProps): ReactElement {
  const { kind, answerText, card, situationIds = [] } = exchange;
  if (kind === 'emergency') {
    return <EmergencyReply situationIds={situationIds} summitId={summitId} />;
  }
  if (answerText === '') {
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
  const blocks = parseAnswerBlocks(answerText);
  if (card) {
    return (
      <View aria-live="polite" style={styles.content} testID="assistant-answer">
        <Text variant="secondary" style={styles.advice}>
          {blocks[0]?.text}
        </Text>
        <DataCard key={exchange.question.id} card={card} onChooseOuting={onChooseOuting} />
      </View>
    );
  }
  return (
    <Card testID="assistant-answer">
      <View aria-live="polite" style={styles.content}>
        {blocks.map((block, index) => (
          <Block key={index} block={block} />
        ))}
      </View>
    </Card>
  );
}

function Block({ block }: { block: AnswerBlock }): ReactElement {
  const text = useUnitSystem() === 'imperial' ? addImperialUnits(block.text) : block.text;
  switch (block.type) {
    case 'advice':
      return <Text variant="secondary">{block.text}</Text>;
    case 'heading':
      return (
        <Text role="heading" variant="bodyStrong" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'listItem':
      return <BulletItem text={text} />;
    case 'paragraph':
      return <Text selectable>{text}</Text>;
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  advice: { paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.xs, fontSize: 16 },
});

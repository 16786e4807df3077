import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VirtualList } from '@/components/ui';
import type { Summit } from '@/features/summits';
import { spacing } from '@/theme';

import { listSummitPrompts } from '../prompts';
import type { Exchange, Question } from '../types';
import { ExchangeView } from './ExchangeView';
import { PromptList } from './PromptList';

interface ExchangeListProps {
  exchanges: Exchange[];
  summit: Summit | undefined;
  onAsk: (text: string) => void;
  onRetry: (question: Question) => unknown;
  onLoadOlder: () => void;
  onChooseOuting: (questionId: string, outingId: string) => void;
}

export function ExchangeList({
  exchanges,
  summit,
  onAsk,
  onRetry,
  onLoadOlder,
  onChooseOuting,
}: ExchangeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const isAutoScrollEnabledRef = useRef(false);
  const latest = exchanges.at(-1);
  const [storedQuestionId] = useState(
    latest?.status === 'complete' ? latest.question.id : undefined,
  );
  const hasAsked = latest?.question.id !== storedQuestionId || latest?.status !== 'complete';

  // The newest question goes to the top, so that a long answer is read from its first line.
  function scrollToLatestExchange(): void {
    if (hasAsked) void listRef.current?.scrollToIndex({ index: exchanges.length - 1 });
  }
  const handleLatestChange = useEffectEvent(() => {
    scrollToLatestExchange();
    isAutoScrollEnabledRef.current = true;
  });
  useEffect(() => {
    handleLatestChange();
  }, [latest?.question.id, latest?.status]);

  // A card, a notice or the prompts can be laid out after that scroll, which then falls short.
  function autoScrollToLatestExchange(): void {
    if (isAutoScrollEnabledRef.current) scrollToLatestExchange();
  }
  function stopAutoScroll(): void {
    isAutoScrollEnabledRef.current = false;
  }

  const prompts =
    summit && !hasAsked
      ? { label: 'Try asking', prompts: listSummitPrompts(summit.name) }
      : {
          label: latest?.kind === 'no_match' ? 'Did you mean' : 'Ask next',
          prompts: latest?.followUps ?? [],
        };
  return (
    <VirtualList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => (
        <>
          <ExchangeView
            exchange={item}
            summitId={summit?.id}
            onRetry={onRetry}
            onChooseOuting={onChooseOuting}
          />
          {/* Not a list footer, whose height scrollToIndex leaves out. */}
          {item === latest && prompts.prompts.length > 0 && (
            <PromptList {...prompts} onSelect={onAsk} />
          )}
        </>
      )}
      initialScrollIndex={exchanges.length - 1}
      onLayout={autoScrollToLatestExchange}
      onContentSizeChange={autoScrollToLatestExchange}
      onScrollBeginDrag={stopAutoScroll}
      onStartReached={onLoadOlder}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.lg },
});

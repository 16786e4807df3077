import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components/query';
import { Screen, Skeleton } from '@/components/ui';
import { useSummit } from '@/features/summits';
import { createId } from '@/lib/id';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';
import { radius, spacing } from '@/theme';

import { AssistantHeader } from '../components/AssistantHeader';
import { AvailabilityNotice } from '../components/AvailabilityNotice';
import { ExchangeList } from '../components/ExchangeList';
import { QuestionComposer } from '../components/QuestionComposer';
import { SummitContext } from '../components/SummitContext';
import { Welcome } from '../components/Welcome';
import { useConversation } from '../useConversation';
import { useQuota } from '../useQuota';

export function AssistantScreen({ navigation, route }: RootScreenProps<'Assistant'>): ReactElement {
  const summitId = route.params?.summitId;
  const { data: summit } = useSummit(summitId);
  const conversation = useConversation();
  const quota = useQuota();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [draft, setDraft] = useState('');

  function askQuestion(text: string): void {
    const outingId = conversation.chosenOutingId;
    void conversation.askQuestion({ id: createId(), text, summitId, outingId });
  }

  function sendDraft(): void {
    Keyboard.dismiss();
    askQuestion(draft.trim());
    setDraft('');
  }

  function openEmergencyCard(): void {
    navigation.navigate('EmergencyCard', { summitId });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(insets.bottom - spacing.md, 0)}
      style={styles.screen}
    >
      <Screen
        header={
          <AssistantHeader
            quota={quota}
            canClear={!conversation.isStreaming && Boolean(conversation.exchanges.data?.length)}
            onClear={conversation.clearConversation}
            onOpenEmergencyCard={openEmergencyCard}
          />
        }
        footer={
          <>
            <AvailabilityNotice
              isOnline={isOnline}
              quota={quota}
              onOpenEmergencyCard={openEmergencyCard}
            />
            {summit ? (
              <SummitContext
                summit={summit}
                onRemove={() => {
                  navigation.setParams({ summitId: undefined });
                }}
              />
            ) : null}
            <QuestionComposer
              text={draft}
              isStreaming={conversation.isStreaming}
              isOnline={isOnline}
              onChangeText={setDraft}
              onSend={sendDraft}
              onStop={conversation.stopAnswer}
            />
          </>
        }
      >
        <QueryBoundary query={conversation.exchanges} skeleton={<ConversationSkeleton />}>
          {(exchanges) =>
            exchanges.length === 0 ? (
              <Welcome summit={summit} onAsk={askQuestion} />
            ) : (
              <ExchangeList
                exchanges={exchanges}
                summit={summit}
                onAsk={askQuestion}
                onRetry={conversation.askQuestion}
                onLoadOlder={conversation.loadOlderExchanges}
                onChooseOuting={conversation.chooseOuting}
              />
            )
          }
        </QueryBoundary>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function ConversationSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="62%" height={44} radius={radius.card} style={styles.skeletonQuestion} />
      <Skeleton height={220} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeleton: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingTop: spacing.gap },
  skeletonQuestion: { alignSelf: 'flex-end' },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SummitArtwork } from '@/components/shared';
import { Text } from '@/components/ui';
import type { Summit } from '@/features/summits';
import { radius, spacing } from '@/theme';

import { GENERAL_PROMPTS, listSummitPrompts } from '../prompts';
import { PromptList } from './PromptList';

interface WelcomeProps {
  summit: Summit | undefined;
  onAsk: (text: string) => void;
}

/** The empty conversation. */
export function Welcome({ summit, onAsk }: WelcomeProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <SummitArtwork
        id={summit?.id ?? 'assistant'}
        difficulty={summit?.difficulty}
        altitudeM={summit?.altitudeM}
        height={148}
        radius={radius.card}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading">
          Ask before you go
        </Text>
        <Text color="textSecondary">
          Short answers on your gear and outings, technique, weather and staying well up high.
        </Text>
      </View>
      <PromptList
        label="Try asking"
        prompts={summit ? listSummitPrompts(summit.name) : GENERAL_PROMPTS}
        onSelect={onAsk}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
  texts: { gap: spacing.xs, paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
});

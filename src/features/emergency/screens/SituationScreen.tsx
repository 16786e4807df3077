import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListGroup, Text } from '@/components/ui';
import { findSituation } from '@/lib/firstAid';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { EmergencyLayout } from '../components/EmergencyLayout';
import { PositionCard } from '../components/PositionCard';
import { SituationRow } from '../components/SituationRow';
import { StepList } from '../components/StepList';
import { SITUATION_ICONS } from '../situationIcons';
import { useRescueContext } from '../useRescueContext';

const CPR_SITUATION = findSituation('not_breathing');

export function SituationScreen({ route }: RootScreenProps<'Situation'>): ReactElement {
  const { situationId, summitId } = route.params;
  const context = useRescueContext(summitId);
  const situation = findSituation(situationId);
  const mentionsCpr = situation?.sections.some(({ steps }) => steps.join().includes('CPR'));
  return (
    <EmergencyLayout context={context}>
      <View style={styles.blocks}>
        <View style={styles.heading}>
          <IconTile icon={SITUATION_ICONS[situationId] ?? 'medkit'} tone="danger" size={48} />
          <Text role="heading" variant="subheading" style={styles.title}>
            {situation?.title}
          </Text>
        </View>
        {situation?.sections.map(({ title, steps }) => (
          <View key={title} style={styles.section}>
            <Text role="heading" variant="bodyStrong" style={styles.sectionTitle}>
              {title}
            </Text>
            <StepList steps={steps} />
          </View>
        ))}
        {mentionsCpr && CPR_SITUATION && situation !== CPR_SITUATION ? (
          <View style={styles.section}>
            <Text role="heading" variant="bodyStrong" style={styles.sectionTitle}>
              How to give CPR
            </Text>
            <ListGroup>
              <SituationRow situation={CPR_SITUATION} summitId={summitId} />
            </ListGroup>
          </View>
        ) : null}
        <PositionCard context={context} />
      </View>
    </EmergencyLayout>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
  section: { gap: spacing.sm },
  sectionTitle: { paddingHorizontal: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, GroupLabel, ListGroup, Text } from '@/components/ui';
import { SITUATIONS } from '@/lib/firstAid';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { EmergencyLayout } from '../components/EmergencyLayout';
import { FirstSteps } from '../components/FirstSteps';
import { PositionCard } from '../components/PositionCard';
import { RescueNumbers } from '../components/RescueNumbers';
import { SituationRow } from '../components/SituationRow';
import { StepList } from '../components/StepList';
import { useRescueContext } from '../useRescueContext';

const RESCUE_CALL_POINTS = [
  'Where you are: coordinates, altitude and route',
  'What happened, and when',
  'How many people, and their injuries',
  'The weather: wind and visibility',
  'Your name and number. Then keep the line free',
];

export function EmergencyCardScreen({ route }: RootScreenProps<'EmergencyCard'>): ReactElement {
  const summitId = route.params?.summitId;
  const context = useRescueContext(summitId);
  return (
    <EmergencyLayout context={context}>
      <View style={styles.blocks}>
        <PositionCard context={context} />
        <FirstSteps />
      </View>

      <GroupLabel label="What happened?" />
      <ListGroup>
        {SITUATIONS.map((situation) => (
          <SituationRow key={situation.id} situation={situation} summitId={summitId} />
        ))}
      </ListGroup>

      <GroupLabel label="What to tell rescuers" />
      <StepList steps={RESCUE_CALL_POINTS} />

      <GroupLabel label="No signal" />
      <Card style={styles.card}>
        <Text>
          Try 112 anyway, as it can use any operator’s network. Then try your phone’s satellite SOS,
          a satellite messenger or a locator beacon.
        </Text>
        <Text role="heading" variant="bodyStrong">
          Alpine distress signal
        </Text>
        <Text>
          Six whistle blasts or flashes in a minute. Wait a minute, then repeat. The reply is three.
        </Text>
        <Text variant="secondary">
          In North America, signal in threes. For a helicopter, raise both arms in a Y.
        </Text>
      </Card>

      <RescueNumbers country={context.country} />
    </EmergencyLayout>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
  card: { gap: spacing.sm },
});

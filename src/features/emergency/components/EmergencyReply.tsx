import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel, ListGroup } from '@/components/ui';
import { findSituation } from '@/lib/firstAid';
import { spacing } from '@/theme';

import { useRescueContext } from '../useRescueContext';
import { CallButton } from './CallButton';
import { EmergencyCardRow } from './EmergencyCardRow';
import { FirstSteps } from './FirstSteps';
import { SituationRow } from './SituationRow';

interface EmergencyReplyProps {
  /** The situations to offer, likeliest first. */
  situationIds: readonly string[];
  summitId: string | undefined;
}

/** The assistant's reply to an emergency. It shows no situation's steps until one is chosen. */
export function EmergencyReply({ situationIds, summitId }: EmergencyReplyProps): ReactElement {
  const { rescueNumber, country } = useRescueContext(summitId);
  const note = country?.rescueNumbers[0]?.note;
  const situations = situationIds.flatMap((id) => findSituation(id) ?? []);
  return (
    <View style={styles.reply}>
      <CallButton number={rescueNumber} note={note} />
      <FirstSteps />
      <View>
        {situations.length > 0 && <GroupLabel label="What happened?" style={styles.label} />}
        <ListGroup>
          {situations.map((situation) => (
            <SituationRow key={situation.id} situation={situation} summitId={summitId} />
          ))}
          <EmergencyCardRow summitId={summitId} subtitle="Your position, and other situations" />
        </ListGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacing.gap },
  label: { paddingTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  GroupLabel,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { spacing } from '@/theme';

import { BulletItem } from '../components/BulletItem';
import { PositionRow } from '../components/PositionRow';
import { dialNumber, RESCUE_CALL_POINTS, RESCUE_NUMBERS } from '../emergencyContent';

export function EmergencyCardScreen(): ReactElement {
  return (
    <Screen
      header={<StackHeader title="Emergency card" subtitle="Works offline" />}
      footer={
        <ButtonRow>
          <Button label="Call 911" variant="dangerSecondary" onPress={() => dialNumber('911')} />
          <Button label="Call 112" icon="call" variant="danger" onPress={() => dialNumber('112')} />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <PositionRow />

        <GroupLabel label="What to tell rescuers" />
        <Card style={styles.card}>
          {RESCUE_CALL_POINTS.map((point) => (
            <BulletItem key={point} text={point} />
          ))}
        </Card>

        <GroupLabel label="No signal" />
        <Card style={styles.card}>
          <Text role="heading" variant="bodyStrong">
            Alpine distress signal
          </Text>
          <Text>
            Six whistle blasts or flashes in a minute. Wait a minute, then repeat. The reply is
            three.
          </Text>
          <Text variant="secondary">
            In North America, signal in threes. For a helicopter, raise both arms in a Y.
          </Text>
        </Card>

        <GroupLabel label="Rescue numbers" />
        <ListGroup>
          {RESCUE_NUMBERS.map(({ region, number, note }) => (
            <ListRow
              key={region}
              title={region}
              subtitle={note}
              label={`${region}: call ${number}`}
              trailing={
                <View style={styles.number}>
                  <Text variant="figureMedium">{number}</Text>
                  <Icon name="call-outline" size={18} color="accent" />
                </View>
              }
              onPress={() => void dialNumber(number)}
            />
          ))}
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  card: { gap: spacing.sm },
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

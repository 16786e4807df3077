import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Card, IconTile, Text } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { useNow } from '@/lib/clock';
import { spacing } from '@/theme';

import {
  describeAlarm,
  formatFallbackText,
  isAwaitingCheckIn,
  type AlarmDescription,
} from '../formatters';
import { openSms } from '../openSms';
import type { Alarm, AlarmAction } from '../types';
import { CheckInSheet } from './CheckInSheet';
import { ExtendMenu } from './ExtendMenu';

interface AlarmCardProps {
  outing: Outing;
  /** Without a plan, the card is about the partners' alarms. */
  alarm: Alarm;
  /** The action whose sheet is open. */
  action: AlarmAction | undefined;
  onActionChange: (action: AlarmAction | undefined) => void;
}

function describePartnerAlarm({ hasUnsentCheckIn }: Alarm): AlarmDescription {
  return hasUnsentCheckIn
    ? {
        tone: 'danger',
        icon: 'cloud-offline',
        title: 'Your check-in has not been sent',
        message: 'Your partner’s contact will be alerted unless it gets through',
      }
    : {
        tone: 'accent',
        icon: 'people',
        title: 'A partner has not checked in',
        message: 'You can check in for the whole party',
      };
}

export function AlarmCard({ outing, alarm, action, onActionChange }: AlarmCardProps): ReactElement {
  const now = useNow();
  const { plan, hasUnsentCheckIn } = alarm;
  const { tone, icon, title, message } = plan
    ? describeAlarm(alarm, now)
    : describePartnerAlarm(alarm);
  const awaitedPlan = isAwaitingCheckIn(plan) ? plan : undefined;
  const canAct =
    now >= new Date(outing.startAt) && !hasUnsentCheckIn && (!plan || awaitedPlan !== undefined);
  const closeSheet = (): void => onActionChange(undefined);
  return (
    <Card style={styles.card} testID="alarm-card">
      <View style={styles.status}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text} aria-live="polite">
          <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {awaitedPlan && (hasUnsentCheckIn || alarm.unsentAlarmAt !== undefined) && (
        <>
          <Text variant="secondary">
            Keep Firnline open until you have a connection. An SMS often gets through on a weaker
            signal.
          </Text>
          <Button
            label="Send an SMS"
            icon="chatbox-outline"
            size="medium"
            onPress={() =>
              openSms(
                awaitedPlan.contact.contactPhone,
                formatFallbackText(alarm, awaitedPlan, new Date()),
              )
            }
          />
        </>
      )}
      {canAct && (
        <ButtonRow>
          {awaitedPlan && (
            <Button
              label="Extend"
              variant="secondary"
              size="medium"
              onPress={() => onActionChange('extend')}
            />
          )}
          <Button label="We’re down" size="medium" onPress={() => onActionChange('checkIn')} />
        </ButtonRow>
      )}
      <CheckInSheet
        outing={outing}
        hasOwnAlarm={plan !== undefined}
        isOpen={canAct && action === 'checkIn'}
        onClose={closeSheet}
      />
      {plan && (
        <ExtendMenu
          plan={plan}
          unsentAlarmAt={alarm.unsentAlarmAt}
          isOpen={canAct && action === 'extend'}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: spacing.xxs },
});

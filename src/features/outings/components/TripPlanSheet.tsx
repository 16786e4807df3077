import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Button, Card, DateField, Sheet, Text, TimeField } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { composeInstant } from '@/lib/zonedTime';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import { getLastDay } from '../schedule';
import { formatTripPlan } from '../tripPlan';
import type { Outing } from '../types';

const DEFAULT_RETURN_TIME = '18:00';

interface TripPlanSheetProps {
  outing: Outing;
  isOpen: boolean;
  onClose: () => void;
}

export function TripPlanSheet({ outing, isOpen, onClose }: TripPlanSheetProps): ReactElement {
  const { sharing } = useServices();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const time = chosenTime ?? outing.expectedReturnTime ?? DEFAULT_RETURN_TIME;
  const date = chosenDate ?? getLastDay(outing);
  const returnAt = composeInstant(date, time, outing.summit.timeZone);
  const isAfterStart = new Date(returnAt) > new Date(outing.startAt);
  const text = formatTripPlan(outing, { date, time });
  return (
    <Sheet
      title="Share trip plan"
      subtitle="For someone at home"
      size="large"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label="Share"
          icon="share-outline"
          disabled={!isAfterStart}
          onPress={() => sharing.shareText(text).catch(showErrorToast)}
        />
      }
    >
      <View style={styles.fields}>
        <DateField
          label="Expected return"
          value={date}
          onChange={setChosenDate}
          error={isAfterStart ? undefined : 'Choose a time after the start.'}
          style={styles.date}
        />
        <TimeField label="Time" value={time} onChange={setChosenTime} style={styles.time} />
      </View>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.gap },
  date: { flex: 3 },
  time: { flex: 2 },
});

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField, Text, TimeField } from '@/components/ui';
import { getFirstDay, type Outing } from '@/features/outings';
import { composeInstant, splitInstant } from '@/lib/zonedTime';
import { spacing } from '@/theme';

import type { PlanValues } from '../planForm';

interface AlarmTimeFieldsProps {
  control: Control<PlanValues>;
  outing: Outing;
}

export function AlarmTimeFields({ control, outing }: AlarmTimeFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'alarmAt' });
  const { timeZone } = outing.summit;
  const { date, time } = splitInstant(field.value, timeZone);
  return (
    <View style={styles.group}>
      <View style={styles.fields}>
        <DateField
          label="Alert them on"
          value={date}
          minimumDate={getFirstDay(outing)}
          onChange={(nextDate) => field.onChange(composeInstant(nextDate ?? date, time, timeZone))}
          error={fieldState.error?.message}
          style={styles.date}
        />
        <TimeField
          label="At"
          value={time}
          onChange={(nextTime) => field.onChange(composeInstant(date, nextTime, timeZone))}
          style={styles.time}
        />
      </View>
      <Text variant="secondary">
        Local time at the summit. Leave enough time to get back to a signal.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.gap },
  date: { flex: 3 },
  time: { flex: 2 },
});

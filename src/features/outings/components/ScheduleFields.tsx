import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField, TimeField } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { spacing } from '@/theme';

import type { OutingForm } from '../outingForm';
import { getMonthIndex } from '../snowLine';
import { unsetRuledOutHazards } from '../unsetRuledOutHazards';

export function ScheduleFields({ form }: { form: OutingForm }): ReactElement {
  const { control } = form;
  const [date, endsOn] = useWatch({ control, name: ['date', 'endsOn'] });

  function unsetHazardsOnNewMonth(day: CalendarDate | null, nextDay: CalendarDate | null): void {
    if (day && nextDay && getMonthIndex(day) !== getMonthIndex(nextDay)) unsetRuledOutHazards(form);
  }

  return (
    <>
      <View style={styles.row}>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label="Date"
              value={field.value}
              onChange={(nextDate) => {
                unsetHazardsOnNewMonth(date, nextDate);
                field.onChange(nextDate);
              }}
              error={fieldState.error?.message}
              style={styles.date}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          rules={{ deps: ['date', 'expectedReturnTime'] }}
          render={({ field }) => (
            <TimeField
              label="Meeting time"
              hint="Summit’s local time"
              value={field.value}
              onChange={field.onChange}
              style={styles.time}
            />
          )}
        />
      </View>
      <View style={styles.row}>
        <Controller
          control={control}
          name="endsOn"
          rules={{ deps: 'expectedReturnTime' }}
          render={({ field, fieldState }) => (
            <DateField
              label="Last day"
              placeholder="Same day"
              isClearable
              minimumDate={date ?? undefined}
              value={field.value}
              onChange={(nextEndsOn) => {
                unsetHazardsOnNewMonth(endsOn ?? date, nextEndsOn);
                if (form.getValues('overnight') === 'none') form.setValue('overnight', null);
                field.onChange(nextEndsOn);
              }}
              error={fieldState.error?.message}
              style={styles.date}
            />
          )}
        />
        <Controller
          control={control}
          name="expectedReturnTime"
          render={({ field, fieldState }) => (
            <TimeField
              label="Expected return"
              placeholder="Not set"
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              error={fieldState.error?.message}
              style={styles.time}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  date: { flex: 5 },
  time: { flex: 4 },
});

import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, ChipGroup, PickerField, Sheet, Stepper } from '@/components/ui';
import { MONTH_NAMES, type CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { useOpenCount } from '@/lib/useOpenCount';

import { formatMonth, formatNumericMonth, getMonth, getMonthStart, getYear } from '../age/months';

const EARLIEST_YEAR = 1950;
const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ label, value: String(index + 1) }));

interface MonthFieldProps {
  label: string;
  /** The title of the sheet. */
  question: string;
  value: CalendarDate | null;
  /** Receives the first day of the chosen month, or null when cleared. */
  onChange: (value: CalendarDate | null) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A month that is not in the future. */
export function MonthField({ style, ...props }: MonthFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={style}>
      <PickerField
        label={props.label}
        error={props.error}
        icon="calendar-outline"
        placeholder="Month"
        value={props.value && formatNumericMonth(props.value)}
        onPress={() => setIsOpen(true)}
        onClear={() => props.onChange(null)}
      />
      <MonthSheet
        key={useOpenCount(isOpen)}
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

function MonthSheet({
  question,
  value,
  onChange,
  isOpen,
  onClose,
}: MonthFieldProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const today = useToday();
  const [year, setYear] = useState(getYear(value ?? today));
  const [month, setMonth] = useState(value && String(getMonth(value)));
  const date = month === null ? null : getMonthStart(year, Number(month));
  const isInFuture = date !== null && date > today;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={question}
      footer={
        <Button
          label={date && !isInFuture ? `Set to ${formatMonth(date)}` : 'Choose a month'}
          disabled={date === null || isInFuture}
          onPress={() => {
            onChange(date);
            onClose();
          }}
        />
      }
    >
      <Stepper
        label="Year"
        value={year}
        onChange={setYear}
        min={EARLIEST_YEAR}
        max={getYear(today)}
      />
      <ChipGroup
        label="Month"
        columnCount={3}
        options={MONTH_OPTIONS}
        value={month}
        onChange={setMonth}
        hint="If you only know the year, choose January."
        error={isInFuture ? 'That month is still to come. Check the year.' : undefined}
      />
    </Sheet>
  );
}

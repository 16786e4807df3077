import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatWeekdayDate, type CalendarDate } from '@/lib/calendarDate';
import { createStyles, radius, sizes, type ColorName } from '@/theme';

import { getLastDate, type DayRange } from '../days';

const CIRCLE_SIZE = 38;

const TEXT_COLORS = {
  free: 'text',
  muted: 'textSecondary',
  unavailable: 'textSecondary',
  filled: 'onAccent',
  pending: 'warning',
  completed: 'accent',
} satisfies Record<string, ColorName>;

export type CalendarDayAppearance = keyof typeof TEXT_COLORS;

interface CalendarDayProps {
  date: CalendarDate;
  appearance: CalendarDayAppearance;
  isToday?: boolean;
  /** The range that includes `date`. A band joins its days. */
  range?: DayRange;
  /** Follows the date in the accessible name. */
  description: string;
  /** Without it the day is disabled. */
  onPress?: () => void;
}

/** A cell of BookingCalendar for a date outside the bookable period. */
export function UnbookableDay({
  date,
  today,
}: {
  date: CalendarDate;
  today: CalendarDate;
}): ReactElement {
  return (
    <CalendarDay
      date={date}
      appearance="muted"
      isToday={date === today}
      description="not bookable"
    />
  );
}

/** A cell of BookingCalendar. */
export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, appearance, isToday = false, range, description, onPress } = props;
  const styles = useStyles();
  const content = (
    <>
      {range && range.dayCount > 1 && (
        <View
          style={[
            styles.band,
            appearance === 'pending' && styles.pendingBand,
            date === range.date && styles.bandStart,
            date === getLastDate(range) && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.circle, isToday && styles.today, styles[appearance]]}>
        <Text
          variant="figure"
          color={TEXT_COLORS[appearance]}
          style={appearance === 'unavailable' && styles.struckText}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </>
  );
  const label = `${formatWeekdayDate(date)}, ${description}`;
  return onPress ? (
    <Touchable label={label} feedback="opacity" style={styles.cell} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.accentTint,
  },
  pendingBand: { backgroundColor: colors.warningTint },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.textSecondary },
  struckText: { textDecorationLine: 'line-through' },
  free: {},
  muted: {},
  unavailable: { backgroundColor: colors.fill },
  filled: { backgroundColor: colors.accent },
  pending: { borderWidth: 1.5, borderColor: colors.warning, backgroundColor: colors.warningTint },
  completed: { backgroundColor: colors.accentTint },
}));

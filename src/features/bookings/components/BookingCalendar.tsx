import { format } from 'date-fns/format';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { QueryBoundary } from '@/components/query';
import { Card, IconButton, Skeleton, Text } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import type { QueryView } from '@/sync';
import { radius, spacing, useTheme } from '@/theme';

type DayRenderer = (date: CalendarDate) => ReactNode;

const CALENDAR_HEIGHT = 340;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A new `dayComponent` would remount every cell, so the renderer reaches them through a context. */
const DayRendererContext = createContext<DayRenderer>(() => null);

function DayCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(DayRendererContext);
  return date && renderDay(date.dateString);
}

function EmptyHeader(): null {
  return null;
}

/** Returns the first day of the month that is `monthOffset` months after `month`. */
function getMonthStart(month: string, monthOffset = 0): Date {
  return new Date(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + monthOffset, 1);
}

interface MonthCardProps {
  /** YYYY-MM. */
  month: string;
  onMonthChange: (month: string) => void;
  minimumDate?: CalendarDate;
  maximumDate: CalendarDate;
  renderDay: DayRenderer;
  /** Shown under the days. */
  children?: ReactNode;
}

interface BookingCalendarProps extends MonthCardProps {
  /** The days that `renderDay` marks as taken. The month shows once they have loaded. */
  query: QueryView<CalendarDate[]>;
}

export function BookingCalendar({ query, ...cardProps }: BookingCalendarProps): ReactElement {
  return (
    <QueryBoundary
      isInline
      query={query}
      skeleton={<Skeleton height={CALENDAR_HEIGHT} radius={radius.card} />}
    >
      {() => <MonthCard {...cardProps} />}
    </QueryBoundary>
  );
}

function MonthCard(props: MonthCardProps): ReactElement {
  const { month, onMonthChange, minimumDate, maximumDate, renderDay, children } = props;
  const { colors } = useTheme();

  function stepMonth(monthOffset: number): void {
    onMonthChange(format(getMonthStart(month, monthOffset), 'yyyy-MM'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.monthRow}>
        <Text variant="section" role="heading" style={styles.month}>
          {format(getMonthStart(month), 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isRepeatable
          disabled={minimumDate !== undefined && month <= minimumDate.slice(0, 7)}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isRepeatable
          disabled={month >= maximumDate.slice(0, 7)}
          onPress={() => stepMonth(1)}
        />
      </View>
      <View style={styles.weekdays}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="label" align="center" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      <DayRendererContext value={renderDay}>
        <Calendar
          // Calendar reads its month and theme only when it mounts.
          key={month + colors.surface}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={DayCell}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </DayRendererContext>
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  month: { flex: 1, paddingLeft: spacing.sm },
  weekdays: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});

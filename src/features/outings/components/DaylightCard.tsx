import { useNavigation } from '@react-navigation/native';
import { useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card, Icon, Text } from '@/components/ui';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { splitInstant } from '@/lib/zonedTime';
import { createStyles, daylightColors, radius, spacing } from '@/theme';

import { formatDaylight, getDaylight, isDarkAt, sampleBrightness } from '../daylight';
import { getExpectedReturnAt, getFirstDay, getLastDay } from '../schedule';
import type { Outing } from '../types';

const MINUTES_PER_DAY = 1440;
const BAR_HEIGHT = 22;

interface DaylightCardProps {
  outing: Outing;
  /** Makes the card open the editor, where the expected return is set. */
  canEdit: boolean;
}

/** The sun on the outing's last day, and whether the expected return is after dark. */
export function DaylightCard({ outing, canEdit }: DaylightCardProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { summit, expectedReturnTime } = outing;
  const day = getLastDay(outing);
  const title = day === getFirstDay(outing) ? 'Daylight' : `Daylight, ${formatWeekdayDate(day)}`;
  const daylight = formatDaylight(getDaylight(summit, day));
  const returnAt = getExpectedReturnAt(outing);
  const isAfterDark = returnAt !== null && isDarkAt(summit, returnAt);
  const message = expectedReturnTime
    ? `You expect to be down at ${expectedReturnTime}, ${isAfterDark ? 'after dark' : 'in daylight'}.`
    : canEdit && 'Add your expected return to check it against dark.';

  const content = (
    <>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="figureSmall" color="textSecondary">
          {daylight}
        </Text>
      </View>
      <DaylightBar outing={outing} />
      {message && (
        <View style={styles.message}>
          {isAfterDark && <Icon name="moon" size={14} color="warning" />}
          <Text
            variant="secondary"
            color={isAfterDark ? 'warning' : 'textSecondary'}
            style={styles.messageText}
          >
            {message}
          </Text>
        </View>
      )}
    </>
  );
  if (!canEdit) return <Card style={styles.card}>{content}</Card>;
  return (
    <Card
      label={[title, daylight, message].join(', ')}
      onPress={() => navigation.navigate('OutingEditor', { outingId: outing.id })}
      style={styles.card}
    >
      {content}
    </Card>
  );
}

/** Returns how far through the day the HH:mm `time` is, from 0 to 100. */
function getDayPercent(time: string): number {
  const minuteCount = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (minuteCount / MINUTES_PER_DAY) * 100;
}

/** The last day from 00:00 to 24:00, with the time on the mountain laid over it. */
function DaylightBar({ outing }: { outing: Outing }): ReactElement {
  const styles = useStyles();
  const gradientId = `daylight${useId().replace(/\W/g, '')}`;
  const { summit, expectedReturnTime } = outing;
  const day = getLastDay(outing);
  const samples = useMemo(() => sampleBrightness(summit, day), [summit, day]);
  const start = splitInstant(outing.startAt, summit.timeZone);
  const startPercent = start.date === day ? getDayPercent(start.time) : 0;
  const endPercent = expectedReturnTime ? getDayPercent(expectedReturnTime) : startPercent;
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {samples.map((brightness, index) => (
              <Stop
                key={index}
                offset={index / (samples.length - 1)}
                stopColor={daylightColors.day}
                stopOpacity={brightness}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
      {endPercent > 0 && (
        <View
          style={[
            styles.span,
            { left: `${startPercent}%`, width: `${endPercent - startPercent}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: daylightColors.night,
  },
  span: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    minWidth: BAR_HEIGHT - 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onImage,
    backgroundColor: daylightColors.outing,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  messageText: { flex: 1 },
}));

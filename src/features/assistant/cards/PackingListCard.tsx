import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Badge, Button, ListRow } from '@/components/ui';
import { getEssentialId, listEssentials, listTripEssentials } from '@/features/checklist';
import { GearIcon, getGearType, getGearWarning, useInventory } from '@/features/gear';
import {
  deriveConditions,
  getDefaultActivityType,
  getFirstDay,
  UNSET_CONDITIONS,
  useUpcomingOutings,
} from '@/features/outings';
import { useSummit, type Summit } from '@/features/summits';
import { getToday, type CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { formatCount } from '@/lib/text';

import { CardFrame } from './CardFrame';
import { OpenChecklistButton } from './OpenChecklistButton';

interface PackingListCardProps {
  summitId: string | undefined;
  /** From 1 to 12. Defaults to the month of an outing on the summit, or else the current one. */
  month: number | undefined;
}

const MID_MONTH_DAY = 15;

function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function PackingListCard({ summitId, month }: PackingListCardProps): ReactElement {
  return (
    <QueryBoundary isInline query={useSummit(summitId)}>
      {(summit) => <EssentialList summit={summit} month={month} />}
    </QueryBoundary>
  );
}

function EssentialList({ summit, month }: { summit: Summit; month?: number }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const items = useInventory().data?.items;
  const outing = useUpcomingOutings().data?.find(
    (candidate) =>
      candidate.summitId === summit.id && (!month || getMonth(getFirstDay(candidate)) === month),
  );
  const shownMonth = month ?? getMonth(outing ? getFirstDay(outing) : today);
  const midMonth = new Date(Number(today.slice(0, 4)), shownMonth - 1, MID_MONTH_DAY);
  const day = getToday(midMonth);
  const activityType = getDefaultActivityType(summit);
  const sources = { ...UNSET_CONDITIONS, summit, activityType, firstDay: day, lastDay: day };
  const essentials = outing
    ? listEssentials(outing)
    : listTripEssentials({
        ...deriveConditions(sources),
        activityType,
        difficulty: summit.difficulty,
      });

  const usableTypes = new Set(
    items?.filter((item) => !getGearWarning(item, { today })).map(({ gearType }) => gearType),
  );
  const unownedFirst = essentials
    .map((essential) => ({
      essential,
      isOwned: essential.gearTypes.some((gearType) => usableTypes.has(gearType)),
    }))
    .sort((first, second) => Number(first.isOwned) - Number(second.isOwned));
  const rows = unownedFirst.map(({ essential, isOwned }) => {
    const { id, name, category } = getGearType(getEssentialId(essential));
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={essential.reason}
        leading={<GearIcon gearType={id} category={category} />}
        trailing={isOwned && <Badge label="Owned" tone="neutral" />}
      />
    );
  });
  return (
    <CardFrame
      title="What to bring"
      subtitle={`${summit.name} in ${format(midMonth, 'LLLL')}`}
      summary={`${formatCount(essentials.length, 'essential')} for ${outing ? 'your outing' : 'a day trip'}, with those you lack first. Check them against your route.`}
      rows={rows}
    >
      {outing ? (
        <OpenChecklistButton outingId={outing.id} />
      ) : (
        <Button
          label="Plan outing here"
          size="medium"
          onPress={() => navigation.navigate('OutingEditor', { summitId: summit.id })}
        />
      )}
    </CardFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { ListRow } from '@/components/ui';
import { formatOutingTitle, type ChecklistPlan } from '@/features/checklist';
import {
  GearIcon,
  GearWarningBadge,
  getGearWarning,
  isAgeUnknown,
  useInventory,
  type GearItem,
  type GearWarning,
} from '@/features/gear';
import { useToday } from '@/lib/clock';
import { formatCount } from '@/lib/text';

import { CardFrame } from './CardFrame';
import { OpenChecklistButton } from './OpenChecklistButton';

interface CheckedItem {
  id: string;
  item: Pick<GearItem, 'name' | 'gearType' | 'category'> & Parameters<typeof isAgeUnknown>[0];
  warning: GearWarning | null;
  isOwned: boolean;
}

export function InventoryWarningsCard(): ReactElement {
  const today = useToday();
  return (
    <QueryBoundary isInline query={useInventory()}>
      {({ items }) => (
        <WarningsCard
          subtitle="All your gear"
          checkedItems={items.map((item) => ({
            id: item.id,
            item,
            warning: getGearWarning(item, { today }),
            isOwned: true,
          }))}
        />
      )}
    </QueryBoundary>
  );
}

export function ChecklistWarningsCard({ plan }: { plan: ChecklistPlan }): ReactElement {
  const checkedItems = [...plan.entries, ...plan.partnerEntries].map((entry) => ({
    id: entry.gearItemId,
    item: entry.item,
    warning: entry.warning,
    isOwned: 'ownedQuantity' in entry && entry.ownedQuantity !== undefined,
  }));
  return (
    <WarningsCard subtitle={formatOutingTitle(plan.outing)} checkedItems={checkedItems}>
      <OpenChecklistButton outingId={plan.outing.id} />
    </WarningsCard>
  );
}

function summarizeWarnings(checkedItems: readonly CheckedItem[]): string {
  if (checkedItems.length === 0) return 'There is no gear to check yet.';
  const warningCount = checkedItems.filter(({ warning }) => warning).length;
  const unknownCount = checkedItems.filter(
    ({ item, warning }) => !warning && isAgeUnknown(item),
  ).length;
  return [
    warningCount === 0
      ? 'Nothing has a warning.'
      : `${formatCount(warningCount, 'item has', 'items have')} a warning.`,
    unknownCount > 0 &&
      `The age of ${formatCount(unknownCount, 'item')} is unknown, so I can’t tell when to retire ${unknownCount === 1 ? 'it' : 'them'}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface WarningsCardProps {
  subtitle: string;
  checkedItems: CheckedItem[];
  children?: ReactElement;
}

function WarningsCard({ subtitle, checkedItems, children }: WarningsCardProps): ReactElement {
  const navigation = useNavigation();
  const getSeverity = ({ warning }: CheckedItem): number => Number(warning?.tone === 'danger');
  const rows = checkedItems
    .filter(({ warning }) => warning)
    .sort((first, second) => getSeverity(second) - getSeverity(first))
    .map(({ id, item, warning, isOwned }) => (
      <ListRow
        key={id}
        title={item.name}
        subtitle={warning && <GearWarningBadge warning={warning} />}
        label={[item.name, warning?.label].join(', ')}
        leading={<GearIcon gearType={item.gearType} category={item.category} />}
        hasChevron={isOwned}
        onPress={isOwned ? (): void => navigation.navigate('GearItem', { itemId: id }) : undefined}
      />
    ));
  return (
    <CardFrame
      title="Gear warnings"
      subtitle={subtitle}
      summary={summarizeWarnings(checkedItems)}
      rows={rows}
    >
      {children}
    </CardFrame>
  );
}

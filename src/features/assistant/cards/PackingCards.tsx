import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GroupLabel, ListRow, useIsCompact } from '@/components/ui';
import {
  countPacked,
  formatOutingTitle,
  getHeaviestEntries,
  useEntryWeightFormatter,
  usePacking,
  WeightCard,
  type ChecklistPlan,
} from '@/features/checklist';
import { formatItemSuffix, GearIcon, GearWarningBadge } from '@/features/gear';
import { formatCount } from '@/lib/text';

import { CardFrame } from './CardFrame';
import { OpenChecklistButton } from './OpenChecklistButton';

const HEAVIEST_ENTRY_COUNT = 3;
const EMPTY_CHECKLIST_TEXT = 'Your checklist is still empty.';

export function UnpackedItemsCard({ plan }: { plan: ChecklistPlan }): ReactElement {
  const { packedIds } = usePacking(plan.outing);
  const unpacked = plan.entries.filter(({ gearItemId }) => !packedIds.has(gearItemId));
  const progressText =
    unpacked.length === 0
      ? 'Everything on your checklist is packed.'
      : `${unpacked.length} of ${formatCount(plan.entries.length, 'item')} still to pack.`;
  return (
    <CardFrame
      title="Not yet packed"
      subtitle={formatOutingTitle(plan.outing)}
      summary={plan.entries.length === 0 ? EMPTY_CHECKLIST_TEXT : progressText}
      rows={unpacked.map((entry) => (
        <EntryRow key={entry.gearItemId} entry={entry} />
      ))}
    >
      <OpenChecklistButton outingId={plan.outing.id} />
    </CardFrame>
  );
}

export function PackWeightCard({ plan }: { plan: ChecklistPlan }): ReactElement {
  const navigation = useNavigation();
  const { packedIds } = usePacking(plan.outing);
  const isCompact = useIsCompact();
  const outingId = plan.outing.id;
  const heaviest = getHeaviestEntries(plan.entries, HEAVIEST_ENTRY_COUNT);
  const total = (
    <>
      <WeightCard
        plan={plan}
        packedCount={countPacked(plan.entries, packedIds)}
        isStacked={isCompact}
        onPress={() => navigation.navigate('Checklist', { outingId })}
      />
      {heaviest.length > 0 && <GroupLabel label="Heaviest items" style={styles.label} />}
    </>
  );
  return (
    <CardFrame
      title="Pack weight"
      subtitle={formatOutingTitle(plan.outing)}
      summary={plan.entries.length === 0 ? EMPTY_CHECKLIST_TEXT : total}
      rows={heaviest.map((entry) => (
        <EntryRow key={entry.gearItemId} entry={entry} />
      ))}
    >
      <OpenChecklistButton outingId={outingId} />
    </CardFrame>
  );
}

function EntryRow({ entry }: { entry: ChecklistPlan['entries'][number] }): ReactElement {
  const formatEntryWeight = useEntryWeightFormatter();
  const { item, quantity, warning } = entry;
  return (
    <ListRow
      title={item.name}
      titleSuffix={formatItemSuffix(item, quantity)}
      subtitle={warning && <GearWarningBadge warning={warning} />}
      leading={<GearIcon gearType={item.gearType} category={item.category} />}
      trailing={formatEntryWeight([entry])}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 6, paddingBottom: 0 } });

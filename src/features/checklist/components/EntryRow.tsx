import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PendingBadge } from '@/components/query';
import { Badge, Checkbox, Icon, ListRow, Text, Touchable, type RowPosition } from '@/components/ui';
import { formatItemSuffix, GearWarningBadge } from '@/features/gear';
import { describeAcquisition } from '@/lib/acquisition';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { sizes, spacing } from '@/theme';

import type { ChecklistActions } from '../ChecklistActions';
import type { ChecklistPlan, PlannedEntry } from '../plan';
import type { OpenSheet } from '../types';
import { useEntryWeightFormatter } from '../useEntryWeightFormatter';
import { describeEntry, describeTeamRole } from '../formatters';

/** A write that the server acknowledges sooner than this is never marked as pending. */
const PENDING_DELAY_MS = 600;

interface EntryRowProps {
  entry: PlannedEntry;
  plan: ChecklistPlan;
  position: RowPosition;
  isPacked: boolean;
  isTickPending: boolean;
  /** What a debrief said about the item. */
  hint: string | undefined;
  actions: ChecklistActions;
  openSheet: OpenSheet;
}

function useDelayedFlag(isSet: boolean): boolean {
  return useDebouncedValue(isSet, PENDING_DELAY_MS) && isSet;
}

/** Pressing the row ticks it. Pressing its weight, or holding the row, opens its options. */
export const EntryRow = memo(function EntryRow({
  entry,
  plan,
  position,
  isPacked,
  isTickPending,
  hint,
  actions,
  openSheet,
}: EntryRowProps): ReactElement {
  const { item, warning, gearItemId } = entry;
  const formatEntryWeight = useEntryWeightFormatter();
  const isEntryMarked = useDelayedFlag(entry.isPending);
  const isTickMarked = useDelayedFlag(isTickPending) && !isEntryMarked;
  const weight = item.weightG === 0 ? 'No weight' : formatEntryWeight([entry]);
  const quantity = formatItemSuffix(item, entry.quantity);
  const description = [describeEntry(entry), hint].filter(Boolean).join(' · ') || undefined;
  const acquisition = describeAcquisition(item, isPacked);
  const teamRole = describeTeamRole(plan, entry);
  const pendingLabel = (isEntryMarked || isTickMarked) && 'pending';
  const label = [
    item.name,
    quantity,
    weight.replace('~', 'about '),
    warning?.label,
    acquisition,
    teamRole,
    description,
    pendingLabel,
  ];

  const rowProps = {
    title: item.name,
    titleSuffix: quantity,
    position,
    subtitle: (warning || acquisition || teamRole || description || isEntryMarked) && (
      <>
        {warning && <GearWarningBadge warning={warning} />}
        {acquisition && <Badge label={acquisition} tone="accent" />}
        {teamRole && <Badge label={teamRole} tone="accent" />}
        {description && <Text variant="secondary">{description}</Text>}
        {isEntryMarked && <PendingBadge />}
      </>
    ),
  };
  if (plan.isReadOnly) {
    const icon = isPacked ? 'checkmark' : 'remove';
    return (
      <ListRow
        {...rowProps}
        leading={<Icon name={icon} color="textSecondary" />}
        trailing={weight}
      />
    );
  }

  const openOptions = (): void => openSheet({ name: 'entry', gearItemId });
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      label={label.filter(Boolean).join(', ')}
      isChecked={isPacked}
      leading={<Checkbox isChecked={isPacked} />}
      trailing={
        isTickMarked && <Icon name="cloud-upload-outline" size={15} color="textSecondary" />
      }
      onPress={() => actions.setPacked(entry, !isPacked)}
      onLongPress={openOptions}
      action={
        <Touchable
          label={`Options for ${item.name}`}
          feedback="opacity"
          onPress={openOptions}
          style={styles.options}
        >
          <Text variant={item.weightG === 0 ? 'secondary' : 'figure'}>{weight}</Text>
          <Icon name="ellipsis-vertical" size={15} color="textSecondary" />
        </Touchable>
      }
    />
  );
});

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    marginRight: -spacing.xs,
  },
});

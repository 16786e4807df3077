import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  ChipGroup,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import { canBeWorn, GEAR_LIMITS } from '@/features/gear';
import { getChangedFields, hasChanges } from '@/lib/forms';
import { useWeightFormatter } from '@/lib/weight';

import { useChecklistActions } from '../ChecklistActions';
import { applyEntryChanges } from '../entries';
import { allowsPartners, getCarrierId, type ChecklistPlan, type PlannedEntry } from '../plan';
import type { Entry, EntryChanges, OpenSheet } from '../types';
import { getEntryWeight } from '../weights';
import { describeShortage } from '../formatters';
import { ReplacementCard } from './ReplacementCard';

interface EntrySheetProps {
  plan: ChecklistPlan;
  /** The sheet is closed while this is undefined. */
  entry: PlannedEntry | undefined;
  openSheet: OpenSheet;
  onClose: () => void;
}

function getEntryChanges(
  entry: Entry,
  { quantity, wornQuantity, isTeam, carrierId }: Entry,
): EntryChanges {
  return getChangedFields(entry, { quantity, wornQuantity, isTeam, carrierId });
}

/** Edits how many of an item go, how many are worn, and who carries it. */
export function EntrySheet({ plan, entry, openSheet, onClose }: EntrySheetProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const navigation = useNavigation();
  const actions = useChecklistActions(plan);
  const [edits, setEdits] = useState<EntryChanges>({});
  const sheetProps = { onClose, onDidClose: (): void => setEdits({}) };
  if (!entry)
    return (
      <Sheet {...sheetProps} isOpen={false} title="">
        {null}
      </Sheet>
    );

  const { item, warning, gearItemId, ownedQuantity } = entry;
  const draft = applyEntryChanges(entry, edits);
  const changes = getEntryChanges(entry, draft);
  const isDirty = hasChanges(changes);
  const editDraft = (edit: EntryChanges): void => setEdits({ ...edits, ...edit });
  const saveChanges = (): void => {
    if (isDirty) actions.updateEntry(entry, changes);
  };
  const weight = formatWeight(getEntryWeight(draft), item.isWeightEstimated);
  const shortage = describeShortage(draft.quantity, ownedQuantity);

  return (
    <Sheet
      {...sheetProps}
      isOpen
      isDirty={isDirty}
      title={item.name}
      subtitle={
        draft.quantity > 1
          ? `${draft.quantity} × ${formatWeight(item.weightG, item.isWeightEstimated)} = ${weight}`
          : weight
      }
      footer={
        <ButtonRow>
          <Button
            label="Remove"
            variant="dangerSecondary"
            onPress={() => {
              actions.removeEntry(entry);
              onClose();
            }}
          />
          <Button
            label="Save"
            onPress={() => {
              saveChanges();
              onClose();
            }}
          />
        </ButtonRow>
      }
    >
      {warning && (
        <>
          <Notice tone={warning.tone} title={warning.label} />
          <ReplacementCard plan={plan} entry={entry} onReplace={onClose} />
        </>
      )}
      <ButtonRow>
        <Stepper
          label="Quantity"
          value={draft.quantity}
          min={1}
          max={GEAR_LIMITS.quantity}
          onChange={(quantity) => editDraft({ quantity })}
        />
        {!item.isConsumable && (canBeWorn(item) || entry.wornQuantity > 0) && (
          <Stepper
            label="Wearing"
            value={draft.wornQuantity}
            min={0}
            max={draft.quantity}
            onChange={(wornQuantity) => editDraft({ wornQuantity })}
          />
        )}
      </ButtonRow>
      {shortage && <Notice tone="warning" title={shortage} />}
      <ListGroup>
        {allowsPartners(plan.outing) && (
          <SwitchRow
            title="Team gear"
            subtitle="Your partners see it and can carry it."
            value={draft.isTeam}
            onChange={(isTeam) => editDraft({ isTeam })}
          />
        )}
        {ownedQuantity !== undefined && (
          <ListRow
            title="Edit weight, condition or expiry"
            hasChevron
            onPress={() => {
              saveChanges();
              openSheet({ name: 'item', gearItemId });
            }}
          />
        )}
        {ownedQuantity !== undefined && (
          <ListRow
            title="History and inspection"
            hasChevron
            onPress={() => {
              saveChanges();
              onClose();
              navigation.navigate('GearItem', { itemId: gearItemId });
            }}
          />
        )}
        {item.acquisition && (
          <ListRow
            title="Edit name, weight or how you get it"
            hasChevron
            onPress={() => {
              saveChanges();
              openSheet({ name: 'unownedItem', gearItemId });
            }}
          />
        )}
        {item.acquisition === 'buy' && (
          <ListRow
            title="Bought it: add to my gear"
            titleColor="accent"
            onPress={() => {
              saveChanges();
              actions.moveToInventory(draft, () => openSheet({ name: 'item', gearItemId }));
              onClose();
            }}
          />
        )}
      </ListGroup>
      {draft.isTeam && plan.otherCarriers.length > 0 && (
        <ChipGroup
          label="Carried on the climb by"
          hint="You still bring it to the start and tick it off."
          options={[
            { value: plan.userId, label: 'You' },
            ...plan.otherCarriers.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          value={getCarrierId(plan, draft) ?? plan.userId}
          onChange={(userId) => editDraft({ carrierId: userId === plan.userId ? null : userId })}
        />
      )}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Checkbox,
  Chip,
  RowFrame,
  Stepper,
  Text,
  Touchable,
  type RowPosition,
} from '@/components/ui';
import type { Entry } from '@/features/checklist';
import { formatItemSuffix, type GearItem } from '@/features/gear';
import { ENTRY_OUTCOME_LABELS } from '@/lib/labels';
import { sizes, spacing } from '@/theme';

import {
  affectsInventory,
  describeEffect,
  isIncident,
  listOutcomes,
  type Answer,
} from '../answers';

interface DebriefRowProps {
  entry: Entry;
  /** Undefined when the entry has no inventory item. */
  item: GearItem | undefined;
  /** The saved tick, which `answer` can correct. */
  wasPacked: boolean;
  answer: Answer;
  position: RowPosition;
  onChange: (answer: Answer) => void;
  onEditNote: () => void;
  /** Offers to move a bought entry into the inventory. */
  onKeep?: () => unknown;
}

export function DebriefRow({
  entry,
  item,
  wasPacked,
  answer,
  position,
  onChange,
  onEditNote,
  onKeep,
}: DebriefRowProps): ReactElement {
  const { name } = entry.item;
  const isPacked = answer.outcome !== undefined || (answer.packed ?? wasPacked);
  const suffix = formatItemSuffix(entry.item, entry.quantity);
  const effect = describeEffect(entry, item, answer);
  const maxLostQuantity = Math.min(entry.quantity, item?.quantity ?? 1);
  const hasNote = isIncident(answer.outcome) && (item !== undefined || onKeep !== undefined);

  function togglePacked(): void {
    const packed = !isPacked;
    onChange({ ...answer, outcome: undefined, packed: packed === wasPacked ? undefined : packed });
  }

  return (
    <RowFrame position={position} style={styles.row}>
      <View style={styles.line}>
        <Touchable
          label={`Went along: ${[name, suffix].filter(Boolean).join(', ')}`}
          role="checkbox"
          aria-checked={isPacked}
          feedback="opacity"
          onPress={togglePacked}
          style={[styles.line, styles.tick]}
        >
          <Checkbox isChecked={isPacked} />
          <Text variant="bodyMedium" style={styles.text}>
            {name}
            {suffix && <Text color="textSecondary"> {suffix}</Text>}
          </Text>
        </Touchable>
        {onKeep && answer.outcome !== 'lost' && (
          <Button
            label="Add to my gear"
            accessibilityLabel={`Add to my gear: ${name}`}
            variant="secondary"
            size="small"
            onPress={onKeep}
          />
        )}
      </View>
      <View role="group" aria-label={name} style={styles.chips}>
        {listOutcomes(entry, isPacked).map((outcome) => (
          <Chip
            key={outcome}
            label={ENTRY_OUTCOME_LABELS[outcome]}
            isSelected={outcome === answer.outcome}
            onPress={() =>
              onChange({ ...answer, outcome: outcome === answer.outcome ? undefined : outcome })
            }
          />
        ))}
      </View>
      {effect && (
        <View style={[styles.line, styles.effect]}>
          <Text
            variant="secondary"
            color={affectsInventory(answer.outcome) ? 'danger' : 'textSecondary'}
            style={styles.text}
          >
            {effect}
          </Text>
          {hasNote && (
            <Button
              label={answer.note ? 'Edit note' : 'Add a note'}
              variant="text"
              size="small"
              onPress={onEditNote}
            />
          )}
          {answer.outcome === 'lost' && maxLostQuantity > 1 && (
            <Stepper
              isLabelHidden
              label={`Lost of ${name}`}
              value={answer.lostQuantity}
              min={1}
              max={maxLostQuantity}
              onChange={(lostQuantity) => onChange({ ...answer, lostQuantity })}
            />
          )}
        </View>
      )}
      {hasNote && answer.note !== '' && (
        <Text variant="secondary" style={styles.effect}>
          “{answer.note}”
        </Text>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tick: { flex: 1, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  effect: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

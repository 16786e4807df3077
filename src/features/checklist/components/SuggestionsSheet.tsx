import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/query';
import {
  Button,
  GroupLabel,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  Text,
  useIsCompact,
} from '@/components/ui';
import { formatItemSuffix, GearIcon, getGearType, useInventory } from '@/features/gear';
import { OutingConditions } from '@/features/outings';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { useChecklistActions } from '../ChecklistActions';
import { getEssentialId } from '../essentials';
import type { ChecklistPlan } from '../plan';
import type { Suggestion } from '../suggestions';
import type { ChecklistItem } from '../types';
import { useSuggestions } from '../useSuggestions';
import { formatQuantity, formatSuggestionsTitle } from '../formatters';
import { AcquisitionMenu } from './AcquisitionMenu';

interface SuggestionsSheetProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
}

/** Returns the owned item, or else the catalog type that would be added. */
function getSuggestedItem({
  item,
  essential,
}: Suggestion): Pick<ChecklistItem, 'name' | 'category' | 'weightG' | 'gearType'> {
  const gearType = getGearType(getEssentialId(essential));
  return item ?? { ...gearType, gearType: gearType.id };
}

export function SuggestionsSheet({ plan, isOpen, onClose }: SuggestionsSheetProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const actions = useChecklistActions(plan);
  const inventory = useInventory();
  const report = useSuggestions(plan);
  const [neededSuggestion, setNeededSuggestion] = useState<Suggestion>();
  const owned = report?.suggestions.filter((suggestion) => suggestion.item) ?? [];
  const unowned = report?.suggestions.filter((suggestion) => !suggestion.item) ?? [];
  // Accepting in bulk must not create a rope without a warning for a user whose only rope has expired.
  const missing = unowned.filter((suggestion) => !suggestion.isTypeOwned);
  const exhausted = unowned.filter((suggestion) => suggestion.isTypeOwned);
  const ownedWeightG = owned.reduce(
    (sumG, { item, quantity }) => sumG + (item?.weightG ?? 0) * quantity,
    0,
  );

  function acceptAll(suggestions: Suggestion[]): void {
    actions.acceptAllSuggestions(suggestions);
    if (suggestions.length === report?.suggestions.length) onClose();
  }

  function renderOpenRow(suggestion: Suggestion): ReactElement {
    const { name } = getSuggestedItem(suggestion);
    const ownedLabel = suggestion.isTypeOwned ? 'I have more' : 'I have it';
    const acceptSuggestion = (): void => {
      actions.acceptSuggestions([suggestion]);
    };
    const choices = !suggestion.item && (
      <>
        <Button
          label={ownedLabel}
          accessibilityLabel={`${ownedLabel}: ${name}`}
          variant="secondary"
          size="small"
          onPress={acceptSuggestion}
        />
        <Button
          label="I need one"
          accessibilityLabel={`I need one: ${name}`}
          variant="neutral"
          size="small"
          onPress={() => setNeededSuggestion(suggestion)}
        />
      </>
    );
    return (
      <SuggestionRow
        key={getEssentialId(suggestion.essential)}
        suggestion={suggestion}
        choices={choices}
      >
        {suggestion.item && (
          <Button
            label="Add"
            accessibilityLabel={`Add ${name}`}
            variant="secondary"
            size="small"
            onPress={acceptSuggestion}
          />
        )}
        {!suggestion.essential.isRequired && (
          <IconButton
            icon="close"
            label={`Dismiss ${name}`}
            variant="plain"
            color="textSecondary"
            style={styles.dismiss}
            onPress={() => report?.setDismissed(suggestion, true)}
          />
        )}
      </SuggestionRow>
    );
  }

  function renderUsualRows(suggestions: Suggestion[]): ReactElement[] {
    return suggestions.filter(({ essential }) => !essential.isRequired).map(renderOpenRow);
  }

  function renderDismissedRow(suggestion: Suggestion): ReactElement {
    return (
      <SuggestionRow key={getEssentialId(suggestion.essential)} suggestion={suggestion}>
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${getSuggestedItem(suggestion).name}`}
          variant="text"
          size="small"
          onPress={() => report?.setDismissed(suggestion, false)}
        />
      </SuggestionRow>
    );
  }

  const footer =
    owned.length > 0 ? (
      <Button
        label={`Add ${formatCount(owned.length, 'item')} · ${formatWeight(
          ownedWeightG,
          owned.some(({ item }) => item?.isWeightEstimated),
        )}`}
        onPress={() => acceptAll(owned)}
      />
    ) : missing.length > 1 ? (
      <Button label={`I have all ${missing.length}`} onPress={() => acceptAll(missing)} />
    ) : (
      <Button label="Done" variant="neutral" onPress={onClose} />
    );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title={formatSuggestionsTitle(plan.outing)}
      subtitle="A starting point: check your route."
      footer={footer}
    >
      <QueryBoundary isInline query={{ ...inventory, data: report }}>
        {({ suggestions, satisfiedCount, essentialCount, dismissedSuggestions }) => (
          <View>
            <OutingConditions outing={plan.outing} />
            <Notice
              style={styles.coverage}
              tone={satisfiedCount === essentialCount ? 'success' : 'accent'}
              icon={satisfiedCount === essentialCount ? 'checkmark-circle' : 'list'}
              title={`${satisfiedCount} of ${essentialCount} essentials are covered`}
            />
            <SuggestionGroup
              label="Required for this outing"
              rows={suggestions.filter(({ essential }) => essential.isRequired).map(renderOpenRow)}
            />
            <SuggestionGroup label="In your inventory" rows={renderUsualRows(owned)} />
            <SuggestionGroup
              label="None to spare in good order"
              rows={renderUsualRows(exhausted)}
            />
            <SuggestionGroup
              label="Not in your inventory"
              hint="“I have it” adds it to your gear. “I need one” lists it to rent, borrow or buy."
              rows={renderUsualRows(missing)}
            />
            <SuggestionGroup
              label="Dismissed for this outing"
              rows={dismissedSuggestions.map(renderDismissedRow)}
            />
          </View>
        )}
      </QueryBoundary>
      <AcquisitionMenu
        suggestion={neededSuggestion}
        onSelect={(suggestion, acquisition) => actions.acceptSuggestions([suggestion], acquisition)}
        onClose={() => setNeededSuggestion(undefined)}
      />
    </Sheet>
  );
}

function SuggestionGroup({
  label,
  hint,
  rows,
}: {
  label: string;
  hint?: string;
  rows: ReactElement[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <>
      <GroupLabel label={label} />
      {hint && (
        <Text variant="secondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      <ListGroup>{rows}</ListGroup>
    </>
  );
}

function SuggestionRow({
  suggestion,
  choices,
  children,
}: {
  suggestion: Suggestion;
  /** Buttons under the reason, where two would not fit beside it. */
  choices?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const isCompact = useIsCompact();
  const { essential, item, quantity, isTypeOwned, coveredQuantity } = suggestion;
  const { name, category, gearType, weightG } = getSuggestedItem(suggestion);
  const reason = isTypeOwned && coveredQuantity === 0 ? 'Yours needs replacing' : essential.reason;
  return (
    <ListRow
      title={name}
      titleSuffix={item ? formatItemSuffix(item, quantity) : formatQuantity(quantity)}
      subtitle={
        item ? (
          <Text variant="figureSmall" color="textSecondary">
            {formatWeight(weightG * quantity, item.isWeightEstimated)}
          </Text>
        ) : (
          <View style={styles.details}>
            <Text variant="secondary">{reason}</Text>
            {choices && <View style={styles.choices}>{choices}</View>}
          </View>
        )
      }
      leading={!isCompact && <GearIcon gearType={gearType} category={category} />}
      action={children}
    />
  );
}

const styles = StyleSheet.create({
  coverage: { marginTop: spacing.gap },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm, marginTop: -spacing.xs },
  details: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  dismiss: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});

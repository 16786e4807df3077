import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  getRowPosition,
  Icon,
  ListRow,
  ListSheet,
  SearchField,
} from '@/components/ui';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';

import { GEAR_TYPES, type GearType } from '../catalog/gearTypes';
import { guessGearType } from '../catalog/proposeGearType';
import { searchGearTypes } from '../catalog/searchGearTypes';
import { GearIcon } from '../components/GearIcon';
import type { TypeFields } from '../typeQuestion';

interface GearTypeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  item: TypeFields;
  /** Receives undefined when no type fits. */
  onSelect: (gearType: GearType | undefined) => void;
}

/** Returns every type: the one that the name denotes, then those of the item's category. */
function listLikelyTypesFirst({ name, category }: TypeFields): GearType[] {
  const guessedType = guessGearType(name);
  const categoryTypes = GEAR_TYPES.filter((gearType) => gearType.category === category);
  return [...new Set([...(guessedType ? [guessedType] : []), ...categoryTypes, ...GEAR_TYPES])];
}

export function GearTypeSheet({
  isOpen,
  onClose,
  item,
  onSelect,
}: GearTypeSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const gearTypes = query === '' ? listLikelyTypesFirst(item) : searchGearTypes(query);

  function selectType(gearType: GearType | undefined): void {
    onSelect(gearType);
    onClose();
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      onDidClose={() => {
        setQuery('');
      }}
      title="Type of gear"
      subtitle="Used for age limits and suggestions."
      header={<SearchField placeholder="Search types" value={query} onChangeText={setQuery} />}
      footer={
        <Button
          label="None of these"
          variant="secondary"
          onPress={() => {
            selectType(undefined);
          }}
        />
      }
      data={gearTypes}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={
        <EmptyState
          isInline
          icon="search"
          title="No such type"
          message="An item works without one."
        />
      }
      renderItem={({ item: gearType, index }) => (
        <ListRow
          title={gearType.name}
          subtitle={GEAR_CATEGORY_LABELS[gearType.category]}
          leading={<GearIcon gearType={gearType.id} category={gearType.category} />}
          trailing={gearType.id === item.gearType && <Icon name="checkmark" color="accent" />}
          position={getRowPosition(index, gearTypes.length)}
          role="radio"
          isChecked={gearType.id === item.gearType}
          onPress={() => {
            selectType(gearType);
          }}
        />
      )}
    />
  );
}

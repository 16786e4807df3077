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

import type { GearType } from '../catalog/gearTypes';
import { searchGearTypes } from '../catalog/searchGearTypes';
import { GearIcon } from '../components/GearIcon';

interface GearTypeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedId: string | null;
  onSelect: (gearType: GearType | undefined) => void;
}

export function GearTypeSheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
}: GearTypeSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const gearTypes = searchGearTypes(query);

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
          trailing={gearType.id === selectedId && <Icon name="checkmark" color="accent" />}
          position={getRowPosition(index, gearTypes.length)}
          role="radio"
          isChecked={gearType.id === selectedId}
          onPress={() => {
            selectType(gearType);
          }}
        />
      )}
    />
  );
}

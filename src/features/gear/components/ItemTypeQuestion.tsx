import { useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components/query';

import type { GearType } from '../catalog/gearTypes';
import { GearTypeSheet } from '../form/GearTypeSheet';
import { NO_GEAR_TYPE } from '../typeQuestion';
import type { GearItem } from '../types';
import { useUpdateItem } from '../useUpdateItem';
import { TypeQuestion } from './TypeQuestion';

/** `TypeQuestion` for an item of the inventory. It saves the answer at once. */
export function ItemTypeQuestion({ item }: { item: GearItem }): ReactElement {
  const updateItem = useUpdateItem(item);
  const [isOpen, setIsOpen] = useState(false);

  function saveType(gearType: GearType | undefined): void {
    updateItem({
      gearType: gearType?.id ?? NO_GEAR_TYPE,
      ...(gearType && item.category === 'other' && { category: gearType.category }),
    }).catch(showErrorToast);
  }

  return (
    <>
      <TypeQuestion item={item} onPress={() => setIsOpen(true)} />
      <GearTypeSheet
        isOpen={isOpen}
        item={item}
        onSelect={saveType}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

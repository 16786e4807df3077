import type { ReactElement } from 'react';

import { MenuSheet, type IconName } from '@/components/ui';
import { getGearType } from '@/features/gear';
import { ACQUISITION_LABELS } from '@/lib/acquisition';
import { createOptions } from '@/lib/labels';

import { getEssentialId } from '../essentials';
import type { Suggestion } from '../suggestions';
import type { Acquisition } from '../types';

const ACQUISITION_ICONS: Record<Acquisition, IconName> = {
  rent: 'storefront-outline',
  borrow: 'people-outline',
  buy: 'cart-outline',
};

interface AcquisitionMenuProps {
  /** The menu is closed while this is undefined. */
  suggestion: Suggestion | undefined;
  /** Also offers to add the item to the inventory, which selects no `acquisition`. */
  hasOwnedOption?: boolean;
  onSelect: (suggestion: Suggestion, acquisition?: Acquisition) => void;
  onClose: () => void;
}

/** Asks how the user gets an essential that they do not own. */
export function AcquisitionMenu({
  suggestion,
  hasOwnedOption = false,
  onSelect,
  onClose,
}: AcquisitionMenuProps): ReactElement {
  function selectAcquisition(acquisition?: Acquisition): void {
    if (suggestion) onSelect(suggestion, acquisition);
  }

  return (
    <MenuSheet
      isOpen={suggestion !== undefined}
      onClose={onClose}
      title={suggestion ? getGearType(getEssentialId(suggestion.essential)).name : ''}
      subtitle="It goes on your list at a typical weight."
      actions={[
        hasOwnedOption && {
          label: 'I have it: add it to my gear',
          icon: 'add-circle-outline',
          onPress: (): void => selectAcquisition(),
        },
        ...createOptions(ACQUISITION_LABELS).map(({ value, label }) => ({
          label: `${label} it`,
          icon: ACQUISITION_ICONS[value],
          onPress: (): void => selectAcquisition(value),
        })),
      ]}
    />
  );
}

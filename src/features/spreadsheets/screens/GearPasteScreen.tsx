import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/types';

import { InventoryImport } from '../components/InventoryImport';
import { PasteFlow } from '../components/PasteFlow';

export function GearPasteScreen({ navigation }: RootScreenProps<'GearPaste'>): ReactElement {
  return (
    <PasteFlow
      description="Copy a list from your notes, a message or a spreadsheet. You’ll see every line before it’s added to your gear."
      renderPreview={(props) => <InventoryImport {...props} />}
      onImported={() => {
        navigation.popTo('Tabs', { screen: 'Gear' });
      }}
    />
  );
}

import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/types';

import { ImportPreview } from '../components/ImportPreview';
import { PasteFlow } from '../components/PasteFlow';

export function GearPasteScreen({ navigation }: RootScreenProps<'GearPaste'>): ReactElement {
  return (
    <PasteFlow
      description="Copy a list from your notes, a message or a spreadsheet. You’ll see every line before it’s added to your gear."
      renderPreview={(props, finishImport) => (
        <ImportPreview {...props} onImported={finishImport} />
      )}
      onImported={() => {
        navigation.popTo('Tabs', { screen: 'Gear' });
      }}
    />
  );
}

import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import {
  Button,
  EmptyState,
  FormScreen,
  IconButton,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { useInventory } from '@/features/gear';
import type { RootScreenProps } from '@/navigation/types';

import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportPreview } from '../components/ImportPreview';
import { ImportQuestions } from '../components/ImportQuestions';
import { useSpreadsheetFile } from '../useSpreadsheetFile';

export function GearImportScreen({ navigation }: RootScreenProps<'GearImport'>): ReactElement {
  const { file, pickFile } = useSpreadsheetFile();
  const inventoryQuery = useInventory();
  const header = (
    <StackHeader
      title="Import a spreadsheet"
      subtitle={file?.name}
      actions={
        file && <IconButton icon="folder-open-outline" label="Change file" onPress={pickFile} />
      }
    />
  );

  if (!file) {
    return (
      <FormScreen header={header} footer={<Button label="Choose a file" onPress={pickFile} />}>
        <ImportIntroduction />
      </FormScreen>
    );
  }

  const { result } = file;
  if (!('error' in result)) {
    // Without the inventory, owned items would be added twice.
    if (!inventoryQuery.data) {
      return (
        <Screen header={header}>
          <QueryBoundary query={inventoryQuery}>{() => null}</QueryBoundary>
        </Screen>
      );
    }
    return (
      <ImportPreview
        key={file.name}
        file={file}
        result={result}
        inventory={inventoryQuery.data.items}
        header={header}
        onImported={() => {
          navigation.popTo('Tabs', { screen: 'Gear' });
        }}
      />
    );
  }

  const { code, message } = result.error;
  if (code === 'weight_unit_required' || code === 'date_order_required') {
    return (
      <FormScreen header={header}>
        <Text variant="heading" role="heading">
          {code === 'weight_unit_required' ? 'Which unit?' : 'Day or month first?'}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <ImportQuestions file={file} />
      </FormScreen>
    );
  }
  return (
    <Screen header={header} footer={<Button label="Choose another file" onPress={pickFile} />}>
      <EmptyState
        icon="document-text-outline"
        iconTone="danger"
        title="Can’t read this file"
        message={message}
      />
    </Screen>
  );
}

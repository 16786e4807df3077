import type { ReactElement } from 'react';

import { Button, FormScreen, IconButton, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';

import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportPreview } from '../components/ImportPreview';
import { SourceBoundary } from '../components/SourceBoundary';
import { useImportSource } from '../useImportSource';

export function GearImportScreen({ navigation }: RootScreenProps<'GearImport'>): ReactElement {
  const { source, isReading, pickFile } = useImportSource();
  const header = (
    <StackHeader
      title="Import a spreadsheet"
      subtitle={source?.fileName}
      actions={
        source && <IconButton icon="folder-open-outline" label="Change file" onPress={pickFile} />
      }
    />
  );

  if (!source || isReading) {
    const footer = (
      <>
        <Button label="Choose a file" isLoading={isReading} onPress={pickFile} />
        <Button
          label="Paste a list"
          variant="text"
          size="medium"
          onPress={() => {
            navigation.navigate('GearPaste');
          }}
        />
      </>
    );
    return (
      <FormScreen header={header} footer={footer}>
        <ImportIntroduction />
      </FormScreen>
    );
  }
  return (
    <SourceBoundary
      source={source}
      header={header}
      retryButton={<Button label="Choose another file" onPress={pickFile} />}
    >
      {(props) => (
        <ImportPreview
          {...props}
          onImported={() => {
            navigation.popTo('Tabs', { screen: 'Gear' });
          }}
        />
      )}
    </SourceBoundary>
  );
}

import { useState, type ReactElement } from 'react';

import { Button, IconButton, StackHeader, useDiscardGuard } from '@/components/ui';

import { useImportSource } from '../useImportSource';
import { PasteForm } from './PasteForm';
import { SourceBoundary, type PreviewProps } from './SourceBoundary';

interface PasteFlowProps {
  description: string;
  /** The preview calls `finishImport` once it has saved the list. */
  renderPreview: (props: PreviewProps, finishImport: () => void) => ReactElement;
  /** Leaves the screen after the list is saved. */
  onImported: () => void;
}

/** Asks for a text, and then shows its preview, from which the text can be edited again. */
export function PasteFlow({
  description,
  renderPreview,
  onImported,
}: PasteFlowProps): ReactElement {
  const { source, readText, clearSource } = useImportSource();
  const [text, setText] = useState('');
  const { allowRemoval } = useDiscardGuard(text.trim() !== '');
  const header = (
    <StackHeader
      title="Paste a list"
      actions={
        source && <IconButton icon="create-outline" label="Edit text" onPress={clearSource} />
      }
    />
  );

  if (!source) {
    return (
      <PasteForm
        header={header}
        description={description}
        text={text}
        onChangeText={setText}
        onSubmit={() => {
          readText(text);
        }}
      />
    );
  }
  return (
    <SourceBoundary
      source={source}
      header={header}
      retryButton={<Button label="Edit the list" onPress={clearSource} />}
    >
      {(props) =>
        renderPreview(props, () => {
          allowRemoval();
          onImported();
        })
      }
    </SourceBoundary>
  );
}

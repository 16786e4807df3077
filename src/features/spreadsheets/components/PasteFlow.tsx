import { useState, type ReactElement } from 'react';

import { Button, IconButton, StackHeader, useDiscardGuard } from '@/components/ui';

import { useImportSource, type ImportSource } from '../useImportSource';
import { PasteForm } from './PasteForm';

interface PasteStepProps {
  source: ImportSource;
  header: ReactElement;
  retryButton: ReactElement;
  onImported: () => void;
}

interface PasteFlowProps {
  description: string;
  renderPreview: (props: PasteStepProps) => ReactElement;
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
  return renderPreview({
    source,
    header,
    retryButton: <Button label="Edit the list" onPress={clearSource} />,
    onImported: () => {
      allowRemoval();
      onImported();
    },
  });
}

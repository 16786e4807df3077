import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Screen } from '@/components/ui';
import { useInventory } from '@/features/gear';

import type { ImportSource } from '../useImportSource';
import { ImportPreview } from './ImportPreview';
import { ImportProblem } from './ImportProblem';

interface InventoryImportProps {
  source: ImportSource;
  header: ReactElement;
  retryButton: ReactElement;
  onImported: () => void;
}

/** Takes a file or a pasted text into the inventory. */
export function InventoryImport({
  source,
  header,
  retryButton,
  onImported,
}: InventoryImportProps): ReactElement {
  const inventoryQuery = useInventory();
  const { result } = source;
  if ('error' in result) {
    return (
      <ImportProblem
        source={source}
        error={result.error}
        header={header}
        retryButton={retryButton}
      />
    );
  }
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
      key={source.id}
      source={source}
      sheet={result}
      inventory={inventoryQuery.data.items}
      header={header}
      onImported={onImported}
    />
  );
}

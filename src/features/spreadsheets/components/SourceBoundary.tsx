import { Fragment, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Screen } from '@/components/ui';
import { useInventory, type GearItem } from '@/features/gear';

import type { GearSheet } from '../reader';
import type { ImportSource } from '../useImportSource';
import { ImportProblem } from './ImportProblem';

export interface PreviewProps {
  source: ImportSource;
  sheet: GearSheet;
  inventory: readonly GearItem[];
  header: ReactElement;
}

interface SourceBoundaryProps {
  source: ImportSource;
  header: ReactElement;
  retryButton: ReactElement;
  children: (props: PreviewProps) => ReactElement;
}

/** Renders a preview once `source` is readable and the inventory is loaded. */
export function SourceBoundary({
  source,
  header,
  retryButton,
  children,
}: SourceBoundaryProps): ReactElement {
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
  const inventory = inventoryQuery.data.items;
  // Another file or sheet starts with fresh ticks.
  return (
    <Fragment key={source.id}>{children({ source, sheet: result, inventory, header })}</Fragment>
  );
}

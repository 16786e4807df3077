import type { ReactElement } from 'react';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary } from '@/components/query';
import { Screen, StackHeader } from '@/components/ui';
import { formatOutingTitle } from '@/features/checklist';
import { useOuting, type Outing } from '@/features/outings';

interface OutingBoundaryProps {
  outingId: string;
  title: string;
  /** Renders a whole screen, with `header`. */
  children: (outing: Outing, header: ReactElement) => ReactElement;
}

/** Shows a screen's loading, offline and error states until its outing has loaded. */
export function OutingBoundary({ outingId, title, children }: OutingBoundaryProps): ReactElement {
  const query = useOuting(outingId);
  const outing = isNotFoundError(query.error) ? undefined : query.data;
  const header = <StackHeader title={title} subtitle={outing && formatOutingTitle(outing)} />;
  if (outing) return children(outing, header);
  return (
    <Screen header={header}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { GradeBadge } from '@/components/shared';
import { ListRow, type RowPosition } from '@/components/ui';

import { getOutingDifficulty } from '../grades';
import { formatStart } from '../schedule';
import type { Outing } from '../types';
import { OutingArtwork } from './OutingArtwork';

interface OutingRowProps {
  outing: Outing;
  onPress: () => void;
  /** Defaults to the start date and time. */
  subtitle?: string;
  position?: RowPosition;
}

/** An outing in a grouped list or a picker. */
export function OutingRow({ outing, onPress, subtitle, position }: OutingRowProps): ReactElement {
  return (
    <ListRow
      title={outing.summit.name}
      subtitle={subtitle ?? formatStart(outing)}
      leading={<OutingArtwork outing={outing} size={44} />}
      trailing={<GradeBadge difficulty={getOutingDifficulty(outing)} />}
      position={position}
      onPress={onPress}
    />
  );
}

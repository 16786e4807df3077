import type { ReactElement } from 'react';

import { GradeBadge, SummitArtwork } from '@/components/shared';
import { ListRow, type RowPosition } from '@/components/ui';

import { formatStart } from '../schedule';
import type { Outing } from '../types';

interface OutingRowProps {
  outing: Outing;
  onPress: () => void;
  /** Defaults to the start date and time. */
  subtitle?: string;
  position?: RowPosition;
}

/** An outing in a grouped list or a picker. */
export function OutingRow({ outing, onPress, subtitle, position }: OutingRowProps): ReactElement {
  const { id, name, difficulty, altitudeM } = outing.summit;
  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? formatStart(outing)}
      leading={<SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={44} />}
      trailing={<GradeBadge difficulty={difficulty} />}
      position={position}
      onPress={onPress}
    />
  );
}

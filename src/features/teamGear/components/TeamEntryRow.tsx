import type { ReactElement } from 'react';

import { Badge, ListRow, Text, useIsCompact, type RowPosition } from '@/components/ui';
import {
  formatItemSuffix,
  GearIcon,
  GearWarningBadge,
  describeUnknownAge,
  type GearWarning,
} from '@/features/gear';
import { describeAcquisition } from '@/lib/acquisition';
import { useWeightFormatter } from '@/lib/weight';

import type { TeamEntry } from '../team';

interface TeamEntryRowProps {
  entry: TeamEntry;
  /** Who brings and who carries it. */
  description: string;
  warning: GearWarning | null;
  position?: RowPosition;
  onPress?: () => void;
}

export function TeamEntryRow({
  entry: { item, quantity, packed },
  description,
  warning,
  position,
  onPress,
}: TeamEntryRowProps): ReactElement {
  const isCompact = useIsCompact();
  const weight = useWeightFormatter().formatWeight(item.weightG * quantity, item.isWeightEstimated);
  const ageNote = describeUnknownAge(item, warning);
  const acquisition = describeAcquisition(item, packed);
  const label = [
    item.name,
    description,
    packed ? 'packed' : 'not packed',
    warning?.label,
    acquisition,
    ageNote,
    weight,
  ];
  return (
    <ListRow
      title={item.name}
      titleSuffix={formatItemSuffix(item, quantity)}
      leading={!isCompact && <GearIcon gearType={item.gearType} category={item.category} />}
      subtitle={
        <>
          <Text variant="secondary">{description}</Text>
          {warning && <GearWarningBadge warning={warning} />}
          {acquisition && <Badge label={acquisition} tone="accent" />}
          {ageNote && <Badge label={ageNote} tone="neutral" />}
          {packed && <Badge label="Packed" tone="success" icon="checkmark" />}
        </>
      }
      trailing={weight}
      position={position}
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

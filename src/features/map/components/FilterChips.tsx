import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/ui';
import type { SummitFilter } from '@/features/summits';
import { useLengthFormatter } from '@/lib/length';

import { formatAltitudeFilter, formatGradeFilter, hasAltitudeLimit } from '../filters';

export type MapLayers = Record<'summits' | 'guides', boolean>;

interface FilterChipsProps {
  layers: MapLayers;
  onLayersChange: (layers: MapLayers) => void;
  filter: SummitFilter;
  onFilterChange: (filter: SummitFilter) => void;
  onOpenFilter: () => void;
}

export function FilterChips({
  layers,
  onLayersChange,
  filter,
  onFilterChange,
  onOpenFilter,
}: FilterChipsProps): ReactElement {
  const { formatAltitude } = useLengthFormatter();
  const filterChipProps = {
    isFloating: true,
    role: 'button',
    trailingIcon: 'chevron-down',
    onPress: onOpenFilter,
  } as const;
  return (
    <ChipScroller>
      <Chip
        isFloating
        label="Summits"
        icon="terrain"
        isSelected={layers.summits}
        onPress={() => {
          onLayersChange({ ...layers, summits: !layers.summits });
        }}
      />
      <Chip
        isFloating
        label="Guides"
        icon="hiking"
        isSelected={layers.guides}
        onPress={() => {
          onLayersChange({ ...layers, guides: !layers.guides });
        }}
      />
      <Chip
        isFloating
        label="Hikes only"
        isSelected={filter.isHikeOnly ?? false}
        onPress={() => {
          onFilterChange({ ...filter, isHikeOnly: !filter.isHikeOnly });
        }}
      />
      <Chip
        {...filterChipProps}
        label={formatGradeFilter(filter)}
        isSelected={filter.difficulties.length > 0}
      />
      <Chip
        {...filterChipProps}
        label={formatAltitudeFilter(filter, formatAltitude)}
        isSelected={hasAltitudeLimit(filter)}
      />
    </ChipScroller>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatNumber } from '@/lib/numbers';

import type { InventoryFilter } from '../inventoryFilter';

interface InventoryFilterChipsProps {
  filters: readonly InventoryFilter[];
  value: InventoryFilter;
  attentionCount: number;
  onChange: (filter: InventoryFilter) => void;
}

export const InventoryFilterChips = memo(function InventoryFilterChips({
  filters,
  value,
  attentionCount,
  onChange,
}: InventoryFilterChipsProps): ReactElement {
  const labels = {
    all: 'All',
    attention: `Needs attention ${formatNumber(attentionCount)}`,
    ...GEAR_CATEGORY_LABELS,
  };
  return (
    <View role="radiogroup" aria-label="Show">
      <ChipScroller isInsideMargin>
        {filters.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={labels[filter]}
            icon={filter === 'attention' ? 'warning' : undefined}
            iconColor="danger"
            isSelected={filter === value}
            onPress={() => {
              onChange(filter);
            }}
          />
        ))}
      </ChipScroller>
    </View>
  );
});

import type { ReactElement } from 'react';

import { Button, ButtonRow, ChipGroup, ListGroup, Sheet, SwitchRow } from '@/components/ui';
import type { SummitFilter } from '@/features/summits';
import { DIFFICULTY_OPTIONS } from '@/lib/difficulties';
import { formatAltitude } from '@/lib/length';
import { useUnitSystem } from '@/lib/preferences';

import { EMPTY_FILTER, isFilterActive, setAltitudeLimit } from '../filters';

/** 1,000 m or 3,000 ft. */
const ALTITUDE_STEPS_M = { metric: 1000, imperial: 914.4 };
const NO_LIMIT = 'any';
const LIMIT_FIELDS = [
  { limit: 'minAltitudeM', label: 'Lowest altitude' },
  { limit: 'maxAltitudeM', label: 'Highest altitude' },
] as const;

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filter: SummitFilter;
  onChange: (filter: SummitFilter) => void;
}

/** Each choice applies at once, so the map changes behind the sheet. */
export function FilterSheet({ isOpen, onClose, filter, onChange }: FilterSheetProps): ReactElement {
  const unitSystem = useUnitSystem();
  const altitudeOptions = [
    { value: NO_LIMIT, label: 'Any' },
    ...[1, 2, 3, 4, 5, 6].map((stepCount) => {
      const altitudeM = stepCount * ALTITUDE_STEPS_M[unitSystem];
      return { value: String(altitudeM), label: formatAltitude(altitudeM, unitSystem) };
    }),
  ];
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filter summits"
      footer={
        <ButtonRow>
          <Button
            label="Reset"
            variant="neutral"
            disabled={!isFilterActive(filter)}
            onPress={() => {
              onChange(EMPTY_FILTER);
            }}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <ListGroup>
        <SwitchRow
          title="Hikes only"
          subtitle="Hides mountaineering routes, and summits whose route is unknown"
          value={filter.isHikeOnly ?? false}
          onChange={(isHikeOnly) => {
            onChange({ ...filter, isHikeOnly });
          }}
        />
      </ListGroup>
      <ChipGroup
        isMultiple
        label="Grade"
        hint="From F, easy, to ED, extremely difficult. Even F can cross a glacier."
        options={DIFFICULTY_OPTIONS}
        value={filter.difficulties}
        onChange={(difficulties) => {
          onChange({ ...filter, difficulties });
        }}
      />
      {LIMIT_FIELDS.map(({ limit, label }) => (
        <ChipGroup
          key={limit}
          label={label}
          options={altitudeOptions}
          value={String(filter[limit] ?? NO_LIMIT)}
          onChange={(value) => {
            onChange(
              setAltitudeLimit(filter, limit, value === NO_LIMIT ? undefined : Number(value)),
            );
          }}
        />
      ))}
    </Sheet>
  );
}

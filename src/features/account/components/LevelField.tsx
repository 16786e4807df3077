import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ChipGroup } from '@/components/ui';
import { LEVEL_LABELS } from '@/lib/labels';

import { levelSchema } from '../fieldSchemas';

type Level = Schemas['Level'];

const LEVEL_HINTS: Record<Level, string> = {
  beginner: 'You hike on marked paths, or are just starting.',
  intermediate: 'You have climbed easy glacier or scrambling routes.',
  advanced: 'You lead a rope on classic alpine routes.',
  expert: 'You lead long, technical routes on rock and ice.',
};

const LEVEL_OPTIONS = levelSchema.options.map((value) => ({ value, label: LEVEL_LABELS[value] }));

interface LevelFieldProps {
  value: Level | undefined;
  onChange: (level: Level) => void;
  error?: string;
}

export function LevelField({ value, onChange, error }: LevelFieldProps): ReactElement {
  return (
    <ChipGroup
      columnCount={2}
      label="Level"
      options={LEVEL_OPTIONS}
      value={value ?? null}
      onChange={onChange}
      error={error}
      hint={value ? LEVEL_HINTS[value] : 'Organizers see this when you ask to join an outing.'}
    />
  );
}

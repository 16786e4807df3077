import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui';
import { DIFFICULTY_OPTIONS, NOT_GRADED_LABEL } from '@/lib/difficulties';

import { GRADE_DESCRIPTIONS } from '../grades';
import type { Difficulty } from '../types';

const OPTIONS = [...DIFFICULTY_OPTIONS, { value: 'none', label: NOT_GRADED_LABEL } as const];

interface GradeFieldProps {
  value: Difficulty | null;
  onChange: (difficulty: Difficulty | null) => void;
}

export function GradeField({ value, onChange }: GradeFieldProps): ReactElement {
  return (
    <ChipGroup
      label="Grade of the normal route"
      options={OPTIONS}
      value={value ?? 'none'}
      onChange={(option) => {
        onChange(option === 'none' ? null : option);
      }}
      hint={value ? GRADE_DESCRIPTIONS[value].meaning : 'Choose a grade only if you know it.'}
    />
  );
}

import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useWeightFormatter } from '@/lib/weight';
import type { ColorName } from '@/theme';

import type { ChecklistSummary } from '../useChecklists';

const NO_BREAK_SPACE = '\u00a0';

interface PackingFiguresProps {
  summary: ChecklistSummary;
  color: ColorName;
}

/** "13/21 packed · 9.84 kg", or an invitation to start an empty checklist. */
export function PackingFigures({ summary, color }: PackingFiguresProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  if (summary.entryCount === 0) {
    return (
      <Text variant="secondaryMedium" color="accent">
        Plan your gear
      </Text>
    );
  }
  return (
    <Text variant="secondary" color={color}>
      <Text variant="figureSmall" color={color}>
        {summary.packedCount}/{summary.entryCount}
      </Text>
      {' packed · '}
      <Text variant="figureSmall" color={color}>
        {formatWeight(summary.totalWeightG, summary.isWeightEstimated).replaceAll(
          ' ',
          NO_BREAK_SPACE,
        )}
      </Text>
    </Text>
  );
}

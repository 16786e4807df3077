import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';

interface PackedRingProps {
  packedCount: number;
  entryCount: number;
}

/** The packing progress, for the dark summary card. */
export function PackedRing({ packedCount, entryCount }: PackedRingProps): ReactElement {
  const progress = packedCount / entryCount;
  // A three-digit fraction does not fit inside the ring.
  const figure =
    entryCount < 100 ? `${packedCount}/${entryCount}` : `${Math.floor(progress * 100)}%`;
  return (
    <ProgressRing
      progress={progress}
      label={`${packedCount} of ${entryCount} packed`}
      size={68}
      isOnSummary
    >
      <Text variant="figureSmall" color="onSummary" maxFontSizeMultiplier={1.1}>
        {figure}
      </Text>
      <Text
        variant="caption"
        color="onSummarySecondary"
        maxFontSizeMultiplier={1.1}
        style={styles.caption}
      >
        packed
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ caption: { fontSize: 10, lineHeight: 12 } });

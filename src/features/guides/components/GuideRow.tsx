import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/shared';
import { ListRow, Text, useIsCompact, type RowPosition } from '@/components/ui';
import { ACTIVITY_TYPE_LABELS } from '@/lib/labels';
import { useLengthFormatter } from '@/lib/length';
import { formatShortMoney } from '@/lib/money';
import { attachUnits } from '@/lib/text';

interface GuideRowProps {
  guide: Schemas['Guide'];
  position: RowPosition;
  onPress: () => void;
}

export function GuideRow({ guide, position, onPress }: GuideRowProps): ReactElement {
  const { formatDistance } = useLengthFormatter();
  const isCompact = useIsCompact();
  const { user, profile, distanceKm } = guide;
  const area =
    distanceKm === undefined
      ? profile.areaName
      : `${profile.areaName} · ${formatDistance(distanceKm)}`;
  const specialties = profile.specialties.map((value) => ACTIVITY_TYPE_LABELS[value]).join(', ');
  const rate = formatShortMoney(profile.dayRateCents, profile.currency);
  const rateTexts = (
    <>
      <Text variant="figure">{rate}</Text>
      <Text variant="secondary">a day</Text>
    </>
  );
  return (
    <ListRow
      title={user.displayName}
      label={[user.displayName, area, specialties, `${rate} a day`].join(', ')}
      subtitle={
        <View style={styles.facts}>
          <Text variant="secondary">{attachUnits(area)}</Text>
          <Text variant="secondaryMedium" color="accent">
            {specialties}
          </Text>
          {isCompact && <View style={styles.inlineRate}>{rateTexts}</View>}
        </View>
      }
      leading={<UserAvatar user={user} size={52} />}
      trailing={!isCompact && <View style={styles.rate}>{rateTexts}</View>}
      position={position}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1 },
  rate: { alignItems: 'flex-end' },
  inlineRate: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});

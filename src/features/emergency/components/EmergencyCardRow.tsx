import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';

interface EmergencyCardRowProps {
  /** Selects the rescue number while the position is unknown. */
  summitId?: string;
  subtitle?: string;
  /** Matches the icons of the neighboring rows. */
  iconSize?: number;
}

export function EmergencyCardRow({
  summitId,
  subtitle = 'Rescue number, position, first aid',
  iconSize,
}: EmergencyCardRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="call" tone="danger" size={iconSize} />}
      title="Emergency card"
      subtitle={subtitle}
      hasChevron
      onPress={() => {
        navigation.navigate('EmergencyCard', { summitId });
      }}
    />
  );
}

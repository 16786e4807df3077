import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';

interface EmergencyCardRowProps {
  /** Selects the rescue number while the position is unknown. */
  summitId?: string;
  subtitle?: string;
}

export function EmergencyCardRow({
  summitId,
  subtitle = 'Rescue number, position, first aid',
}: EmergencyCardRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="call" tone="danger" />}
      title="Emergency card"
      subtitle={subtitle}
      hasChevron
      onPress={() => {
        navigation.navigate('EmergencyCard', { summitId });
      }}
    />
  );
}

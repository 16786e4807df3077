import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';

/** Opens the emergency card. `summitId` selects the rescue number while the position is unknown. */
export function EmergencyCardRow({ summitId }: { summitId?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="call" tone="danger" />}
      title="Emergency card"
      subtitle="Rescue number, position, first aid"
      hasChevron
      onPress={() => {
        navigation.navigate('EmergencyCard', { summitId });
      }}
    />
  );
}

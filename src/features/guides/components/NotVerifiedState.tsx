import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';

export function NotVerifiedState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="For verified guides"
      message="Send us your certificate to take bookings on Firnline."
      actions={
        <Button label="Guide application" onPress={() => navigation.navigate('GuideApplication')} />
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';

/** The content of a screen whose item is not in the inventory. */
export function MissingItem(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      title="This item is no longer in your gear"
      message="It was deleted, here or on another phone."
      actions={<Button label="Go back" onPress={() => navigation.goBack()} />}
    />
  );
}

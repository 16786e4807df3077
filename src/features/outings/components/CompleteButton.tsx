import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import type { Outing } from '../types';

/** Starts completing an ended outing from its card. */
export function CompleteButton({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Mark completed"
      accessibilityLabel={`Mark completed: ${outing.summit.name}`}
      icon="checkmark-circle-outline"
      variant="text"
      size="medium"
      onPress={() => navigation.navigate('OutingResult', { outingId: outing.id })}
    />
  );
}

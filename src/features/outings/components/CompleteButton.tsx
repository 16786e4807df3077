import type { ReactElement } from 'react';

import { Button, Text } from '@/components/ui';

import type { Outing } from '../types';
import { useOutingActions } from '../useOutingActions';

/** Completes an ended outing from its card. */
export function CompleteButton({ outing }: { outing: Outing }): ReactElement {
  const { complete, errorMessage } = useOutingActions(outing);
  return (
    <>
      <Button
        label="Mark completed"
        accessibilityLabel={`Mark completed: ${outing.summit.name}`}
        icon="checkmark-circle-outline"
        variant="text"
        size="medium"
        onPress={complete}
      />
      {errorMessage && (
        <Text variant="secondary" color="danger" role="alert" align="center">
          {errorMessage}
        </Text>
      )}
    </>
  );
}

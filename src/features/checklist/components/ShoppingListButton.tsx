import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { Button } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { useServices } from '@/services';

import { formatShoppingList } from '../formatShoppingList';
import type { Entry } from '../types';

interface ShoppingListButtonProps {
  outing: Outing;
  entries: readonly Entry[];
}

export function ShoppingListButton({ outing, entries }: ShoppingListButtonProps): ReactElement {
  const { sharing } = useServices();
  return (
    <Button
      label="Share as a shopping list"
      icon="share-outline"
      variant="neutral"
      size="medium"
      onPress={() => sharing.shareText(formatShoppingList(outing, entries)).catch(showErrorToast)}
    />
  );
}

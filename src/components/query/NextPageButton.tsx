import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useIsOnline, type PagedView } from '@/sync';

interface NextPageButtonProps {
  list: PagedView<unknown>;
  label?: string;
}

/** Shows that a list continues: a spinner while the next page loads, otherwise a way to load it. */
export function NextPageButton({
  list,
  label = 'Show more',
}: NextPageButtonProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!list.hasNextPage) return null;
  const onlineLabel = list.hasNextPageFailed ? 'Couldn’t load more. Try again' : label;
  return (
    <Button
      label={isOnline ? onlineLabel : 'More when you’re back online'}
      variant="text"
      size="medium"
      disabled={!isOnline}
      isLoading={list.isFetchingNextPage}
      onPress={list.loadNextPage}
    />
  );
}

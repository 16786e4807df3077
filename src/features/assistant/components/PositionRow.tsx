import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, IconButton, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { formatCoordinates } from '@/lib/geo';
import { useServices } from '@/services';

/** 5 decimals locate a person to about 1 m. */
const COORDINATE_DECIMALS = 5;

const STATUS_MESSAGES = {
  idle: 'GPS works without a signal',
  denied: 'Allow location for Firnline in your phone’s settings',
  unavailable: 'No position yet. Try again under open sky',
};

export function PositionRow(): ReactElement {
  const { location, sharing } = useServices();
  const {
    data: position,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => location.requestPosition() });
  const locate = (): void => {
    mutate();
  };

  if (position?.status === 'granted') {
    const coordinates = formatCoordinates(position, COORDINATE_DECIMALS);
    return (
      <ListGroup>
        <ListRow
          title="My coordinates"
          subtitle={
            <Text selectable variant="figure">
              {coordinates.replace(/([NS]) /, '$1\n')}
            </Text>
          }
          action={
            <>
              <IconButton
                icon="refresh"
                variant="plain"
                label="Update my coordinates"
                onPress={locate}
              />
              <IconButton
                icon="share-outline"
                variant="plain"
                label="Share my coordinates"
                onPress={() => sharing.shareText(`My position: ${coordinates}`)}
              />
            </>
          }
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="locate" tone="accent" />}
        title="My coordinates"
        subtitle={STATUS_MESSAGES[position?.status ?? 'idle']}
        action={
          <Button
            label="Show"
            accessibilityLabel="Show my coordinates"
            variant="secondary"
            size="small"
            isLoading={isPending}
            onPress={locate}
          />
        }
      />
    </ListGroup>
  );
}

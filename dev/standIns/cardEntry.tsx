import type { ReactElement } from 'react';
import { create } from 'zustand';

import { IconTile, ListGroup, ListRow, Sheet } from '@/components/ui';
import { createId } from '@/lib/id';
import type { CardEntry } from '@/services/cardEntry';

/** Each `behavior` is one that server/dev/fakes/processor.go reads from the token. */
const TEST_CARDS = [
  { behavior: 'approve', title: 'Approved card', subtitle: 'Always succeeds' },
  { behavior: 'decline', title: 'Declined card', subtitle: 'Refused at once' },
  { behavior: 'decline_capture', title: 'Card that fails later', subtitle: 'Refused on payment' },
  { behavior: 'timeout', title: 'Slow bank', subtitle: 'Each first answer times out' },
  { behavior: 'lapse', title: 'Short hold', subtitle: 'The first hold lapses' },
];

const useRequest = create<{ resolve: ((token: string | null) => void) | null }>(() => ({
  resolve: null,
}));

function resolveRequest(token: string | null): void {
  useRequest.getState().resolve?.(token);
  useRequest.setState({ resolve: null });
}

function TestCardSheet(): ReactElement {
  const isOpen = useRequest((state) => state.resolve !== null);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => resolveRequest(null)}
      title="Choose a test card"
      subtitle="No money moves in development"
    >
      <ListGroup>
        {TEST_CARDS.map(({ behavior, title, subtitle }) => (
          <ListRow
            key={behavior}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon="card-outline" tone="accent" />}
            onPress={() => resolveRequest(`${behavior}:${createId()}`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** Offers test cards in place of a processor's form, in the browser and on a phone. */
export const cardEntry: CardEntry = {
  requestCardToken: () =>
    new Promise((resolve) => {
      resolveRequest(null);
      useRequest.setState({ resolve });
    }),
  Host: TestCardSheet,
};

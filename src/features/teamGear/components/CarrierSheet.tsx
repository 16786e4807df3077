import type { ReactElement } from 'react';

import { UserAvatar } from '@/components/shared';
import { Button, Icon, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useWeightFormatter } from '@/lib/weight';

import type { Carrier, TeamEntry, TeamMember } from '../team';

export interface MemberLoad {
  member: TeamMember;
  /** "You" for the user. */
  name: string;
  loadG: number;
  isEstimated: boolean;
}

interface CarrierSheetProps {
  /** The sheet is closed while this is undefined. */
  entry: TeamEntry | undefined;
  carriers: readonly Carrier[];
  /** It lacks a carrier whose team gear has not loaded. */
  loads: readonly MemberLoad[];
  onSelect: (entry: TeamEntry, carrierId: string) => void;
  onEdit: (entry: TeamEntry) => void;
  onClose: () => void;
}

/** Hands an entry to a member in one tap, beside what each carries now. */
export function CarrierSheet({
  entry,
  carriers,
  loads,
  onSelect,
  onEdit,
  onClose,
}: CarrierSheetProps): ReactElement {
  const { formatWeight } = useWeightFormatter();

  function selectCarrier(carrierId: string): void {
    if (entry && carrierId !== entry.carrierId) onSelect(entry, carrierId);
    onClose();
  }

  function editEntry(): void {
    onClose();
    if (entry) onEdit(entry);
  }

  return (
    <Sheet
      isOpen={entry !== undefined}
      onClose={onClose}
      title={entry?.item.name ?? ''}
      subtitle="Who carries it on the climb?"
      footer={<Button label="Edit or remove" variant="neutral" onPress={editEntry} />}
    >
      <ListGroup>
        {carriers.map((user) => {
          const load = loads.find(({ member }) => member.user.id === user.id);
          return (
            <ListRow
              key={user.id}
              title={load?.name ?? user.displayName}
              subtitle={
                load
                  ? `Carries ${formatWeight(load.loadG, load.isEstimated)}`
                  : 'Load not known yet'
              }
              leading={<UserAvatar user={user} />}
              trailing={user.id === entry?.carrierId && <Icon name="checkmark" color="accent" />}
              role="radio"
              isChecked={user.id === entry?.carrierId}
              onPress={() => selectCarrier(user.id)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

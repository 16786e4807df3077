import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupLabel, IconTile, ListGroup, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useChecklist } from '@/features/checklist';
import type { Outing } from '@/features/outings';
import { OUTING_OUTCOME_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';

import { OUTCOME_ICONS } from './OutcomeField';

/** How a completed outing went, and for a participant the way to the gear debrief. */
export function DebriefGroup({ outing }: { outing: Outing }): ReactElement | null {
  const navigation = useNavigation();
  const { id: outingId, outcome, conditionsNote } = outing;
  const isOrganizer = useCurrentUser().id === outing.organizer?.id;
  const isAccepted = outing.participationStatus === 'accepted';
  if (!outcome && !isAccepted) return null;
  return (
    <View>
      <GroupLabel label="Debrief" />
      <ListGroup>
        {(outcome !== undefined || isOrganizer) && (
          <ListRow
            title={outcome ? OUTING_OUTCOME_LABELS[outcome] : 'How did it go?'}
            subtitle={conditionsNote}
            leading={
              <IconTile {...(outcome ? OUTCOME_ICONS[outcome] : { icon: 'flag-outline' })} />
            }
            hasChevron={isOrganizer}
            onPress={
              isOrganizer
                ? (): void => navigation.navigate('OutingResult', { outingId })
                : undefined
            }
          />
        )}
        {isAccepted && <GearDebriefRow outing={outing} />}
      </ListGroup>
    </View>
  );
}

function GearDebriefRow({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const outcomeCount = useChecklist(outing).data?.entries.filter((entry) => entry.outcome).length;
  return (
    <ListRow
      title="How did your gear do?"
      subtitle={
        outcomeCount
          ? `${formatCount(outcomeCount, 'item')} marked`
          : 'Unused, took a fall, damaged, lost'
      }
      leading={<IconTile icon="clipboard-outline" />}
      hasChevron
      onPress={() => navigation.navigate('Debrief', { outingId: outing.id })}
    />
  );
}

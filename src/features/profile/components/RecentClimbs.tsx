import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { GradeBadge, SummitArtwork } from '@/components/shared';
import { GroupLabel, ListGroup, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/calendarDate';
import { OUTING_OUTCOME_LABELS } from '@/lib/labels';
import { useLengthFormatter } from '@/lib/length';
import { splitInstant } from '@/lib/zonedTime';

export function RecentClimbs({ climbs }: { climbs: Schemas['Climb'][] }): ReactElement | null {
  const navigation = useNavigation();
  const { formatAltitude } = useLengthFormatter();
  if (climbs.length === 0) return null;
  return (
    <>
      <GroupLabel label="Completed outings" />
      <ListGroup>
        {climbs.map(({ outingId, startAt, summit, outcome }) => (
          <ListRow
            key={outingId}
            title={summit.name}
            subtitle={`${formatDate(splitInstant(startAt, summit.timeZone).date)} · ${outcome === 'turned_back' ? OUTING_OUTCOME_LABELS[outcome] : formatAltitude(summit.altitudeM)}`}
            leading={
              <SummitArtwork
                id={summit.id}
                difficulty={summit.difficulty}
                altitudeM={summit.altitudeM}
                size={44}
              />
            }
            trailing={<GradeBadge difficulty={summit.difficulty} />}
            onPress={() => {
              navigation.navigate('Outing', { outingId });
            }}
          />
        ))}
      </ListGroup>
    </>
  );
}

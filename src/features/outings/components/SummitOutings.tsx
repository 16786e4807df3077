import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/shared';
import {
  ErrorState,
  GroupLabel,
  IconTile,
  ListGroup,
  ListRow,
  SkeletonList,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { countDaysBetween, formatDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { OUTING_OUTCOME_LABELS } from '@/lib/labels';
import { formatRelativeDate } from '@/lib/relativeTime';

import { getSummitOutingsQuery } from '../api';
import { formatStart } from '../schedule';
import type { Outing, PublicUser } from '../types';
import {
  describeOccupancy,
  formatOccupancy,
  formatOrganizer,
  formatParty,
  FORMER_MEMBER_NAME,
} from '../formatters';

const MAX_RELATIVE_DAY_COUNT = 6;

/** A summit's open and recent outings, with their own states. It adds no horizontal margin. */
export function SummitOutings({ summitId }: { summitId: string }): ReactElement {
  const { data, error, isPaused, refetch } = useQuery(getSummitOutingsQuery(summitId));
  if (!data) {
    return (
      <View>
        <GroupLabel label="Recent outings" />
        {error || isPaused ? (
          <ErrorState
            isInline
            isOffline={isPaused}
            message={error ? getErrorMessage(error) : undefined}
            onRetry={refetch}
          />
        ) : (
          <SkeletonList rowCount={3} leading="avatar" />
        )}
      </View>
    );
  }
  const { open, recent } = data;
  return (
    <View>
      {open.length > 0 && (
        <>
          <GroupLabel label="Open outings" trailing={String(open.length)} />
          <ListGroup>
            {open.map((outing) => (
              <OpenOutingRow key={outing.id} outing={outing} />
            ))}
          </ListGroup>
        </>
      )}
      <GroupLabel label="Recent outings" trailing={recent.length > 0 && String(recent.length)} />
      <ListGroup>
        {recent.map((row) => (
          <RecentOutingRow key={row.outingId ?? row.postId} row={row} />
        ))}
        {recent.length === 0 && (
          <ListRow
            title="No outings yet"
            subtitle="Complete one here and it will be the first."
            leading={<IconTile icon="footsteps-outline" />}
          />
        )}
      </ListGroup>
    </View>
  );
}

function ClimberAvatar({ climber }: { climber: PublicUser | undefined }): ReactElement {
  return climber ? <UserAvatar user={climber} /> : <IconTile icon="person-outline" />;
}

function OpenOutingRow({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const organizerText = formatOrganizer(outing, useCurrentUser().id);
  return (
    <ListRow
      title={formatStart(outing)}
      subtitle={organizerText}
      label={`${formatStart(outing)}, ${organizerText}, ${describeOccupancy(outing)}`}
      leading={<ClimberAvatar climber={outing.organizer} />}
      trailing={formatOccupancy(outing)}
      hasChevron
      onPress={() => {
        navigation.navigate('Outing', { outingId: outing.id });
      }}
    />
  );
}

function RecentOutingRow({ row }: { row: Schemas['RecentOuting'] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { climber, date, outingId, postId, outcome, conditionsNote, participantCount = 1 } = row;
  const isRecent = countDaysBetween(date, today) <= MAX_RELATIVE_DAY_COUNT;
  const dateText = isRecent ? formatRelativeDate(date, today) : formatDate(date, today);
  const details = [
    dateText,
    outcome && OUTING_OUTCOME_LABELS[outcome],
    postId && 'Shared in a post',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      testID="recent-outing"
      title={formatParty(climber?.displayName ?? FORMER_MEMBER_NAME, participantCount)}
      subtitle={conditionsNote ? `${details}\n“${conditionsNote}”` : details}
      leading={<ClimberAvatar climber={climber} />}
      hasChevron
      onPress={() => {
        if (outingId) navigation.navigate('Outing', { outingId });
        else if (postId) navigation.navigate('Post', { postId });
      }}
    />
  );
}

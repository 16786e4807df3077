import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncNotice } from '@/components/query';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  SegmentedControl,
  TabHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { PackingSummary } from '@/features/checklist';
import { AccountButton } from '@/features/notifications';
import { createOptions } from '@/lib/labels';
import { spacing } from '@/theme';

import { CompleteButton } from '../components/CompleteButton';
import { OutingCardList } from '../components/OutingCardList';
import { compareByStart, getPhase } from '../schedule';
import type { Outing } from '../types';
import {
  useOpenOutings,
  usePastOutings,
  useRequestedOutings,
  useUpcomingOutings,
} from '../useOutings';

const SEGMENTS = createOptions({
  organized: 'My upcoming',
  joined: 'Joined',
  open: 'Open to join',
  past: 'Past',
});
const COMPACT_SEGMENT_LABELS = { organized: 'Upcoming', open: 'Open' };

export function OutingsTabScreen(): ReactElement {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('organized');
  const actions = (
    <>
      <IconButton
        icon="add"
        label="New outing"
        variant="primary"
        onPress={() => navigation.navigate('OutingEditor')}
      />
      <AccountButton />
    </>
  );
  return (
    <Screen header={<TabHeader title="Outings" actions={actions} />}>
      <SyncNotice />
      <SegmentedControl
        label="Outing lists"
        options={SEGMENTS}
        compactLabels={COMPACT_SEGMENT_LABELS}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'organized' && <OrganizedList />}
      {segment === 'joined' && <JoinedList onBrowse={() => setSegment('open')} />}
      {segment === 'open' && <OpenList />}
      {segment === 'past' && <PastList />}
    </Screen>
  );
}

function renderPackingSummary(outing: Outing): ReactElement | undefined {
  return outing.participationStatus === 'accepted' ? <PackingSummary outing={outing} /> : undefined;
}

function OrganizedList(): ReactElement {
  const { id: userId } = useCurrentUser();
  const upcoming = useUpcomingOutings();
  const outings = upcoming.data?.filter(({ organizer }) => organizer?.id === userId);
  return (
    <OutingCardList
      list={{ ...upcoming, data: outings }}
      renderCardFooter={renderPackingSummary}
      emptyState={
        <EmptyState
          isInline
          title="Nothing planned yet"
          message="Pick a summit and a date, then pack for it with a checklist."
          actions={
            <>
              <PlanButton />
              <InvitationButton />
            </>
          }
          style={styles.empty}
        />
      }
    />
  );
}

function JoinedList({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { id: userId } = useCurrentUser();
  const upcoming = useUpcomingOutings();
  const { data: requestedOutings = [] } = useRequestedOutings();
  const outings = upcoming.data
    ?.filter(({ organizer }) => organizer?.id !== userId)
    .concat(requestedOutings)
    .sort(compareByStart);
  return (
    <OutingCardList
      list={{ ...upcoming, data: outings }}
      header={<InvitationRow />}
      renderCardFooter={renderPackingSummary}
      emptyState={
        <EmptyState
          isInline
          title="No rope team yet"
          message="Outings that you join or ask to join appear here."
          actions={
            <>
              <Button label="Browse open outings" onPress={onBrowse} />
              <InvitationButton />
            </>
          }
          style={styles.empty}
        />
      }
    />
  );
}

function OpenList(): ReactElement {
  return (
    <OutingCardList
      list={useOpenOutings()}
      header={<InvitationRow />}
      emptyState={
        <EmptyState
          isInline
          title="No open outings"
          message="Plan one and make it open, so that other climbers can ask to join."
          actions={
            <>
              <PlanButton />
              <InvitationButton />
            </>
          }
          style={styles.empty}
        />
      }
    />
  );
}

function PastList(): ReactElement {
  const { id: userId } = useCurrentUser();
  return (
    <OutingCardList
      list={usePastOutings()}
      renderCardFooter={(outing, now) =>
        getPhase(outing, now) === 'ended' && outing.organizer?.id === userId ? (
          <CompleteButton key={outing.id} outing={outing} />
        ) : undefined
      }
      emptyState={
        <EmptyState
          isInline
          title="No past outings"
          message="Your outings move here after their last day."
          actions={<PlanButton />}
          style={styles.empty}
        />
      }
    />
  );
}

function PlanButton(): ReactElement {
  const navigation = useNavigation();
  return <Button label="Plan an outing" onPress={() => navigation.navigate('OutingEditor')} />;
}

function InvitationButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Enter an invitation code"
      variant="text"
      onPress={() => navigation.navigate('Invitation')}
    />
  );
}

function InvitationRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title="Enter an invitation code"
        leading={<IconTile icon="key-outline" tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate('Invitation')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.margin, marginBottom: spacing.sm },
  empty: { paddingTop: spacing.xxl },
});

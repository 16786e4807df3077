import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  GroupLabel,
  HeroScrollView,
  IconButton,
  ListGroup,
  MenuSheet,
  Notice,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { OutingBookingRow, useOutingBookingTerms } from '@/features/bookings';
import { useCalendarAction } from '@/features/calendar';
import { ChecklistSummaryCard } from '@/features/checklist';
import { DebriefGroup } from '@/features/debrief';
import { EmergencyCardRow } from '@/features/emergency';
import { HomeContactRow, OutingAlarmCard, useAlarm } from '@/features/homeContact';
import { useNow } from '@/lib/clock';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { DaylightCard } from '../components/DaylightCard';
import { ForecastRow } from '../components/ForecastRow';
import { InvitationSheet } from '../components/InvitationSheet';
import { JoinRequestList } from '../components/JoinRequestList';
import { LevelNotice } from '../components/LevelNotice';
import { OutingArtwork } from '../components/OutingArtwork';
import { OutingFooter } from '../components/OutingFooter';
import { OutingHeading } from '../components/OutingHeading';
import { OutingPlan } from '../components/OutingPlan';
import { ParticipantList } from '../components/ParticipantList';
import { TripPlanSheet } from '../components/TripPlanSheet';
import { getConditions } from '../conditions';
import { getOutingDifficulty } from '../grades';
import { getPhase, isUpcoming } from '../schedule';
import type { Outing } from '../types';
import { useOutingActions } from '../useOutingActions';
import { useOuting } from '../useOutings';

const HERO_HEIGHT = 112;

export function OutingScreen({ navigation, route }: RootScreenProps<'Outing'>): ReactElement {
  const query = useOuting(route.params.outingId);
  if (isNotFoundError(query.error)) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="lock-closed-outline"
          title="This outing isn’t available"
          message="A private outing opens only for its participants."
          actions={
            <Button
              label="Go to your outings"
              onPress={() => navigation.popTo('Tabs', { screen: 'Outings' })}
            />
          }
        />
      </Screen>
    );
  }
  if (query.data) {
    return <OutingDetail key={query.data.id} outing={query.data} refetch={query.refetch} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

interface OutingDetailProps {
  outing: Outing;
  refetch: () => Promise<unknown>;
}

function OutingDetail({ outing, refetch }: OutingDetailProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const actions = useOutingActions(outing);
  const getBookingTerms = useOutingBookingTerms(outing.id);
  const calendarAction = useCalendarAction('outing', outing);
  const refreshProps = usePullToRefresh(refetch);
  const [openSheet, setOpenSheet] = useState<'menu' | 'invitation' | 'tripPlan' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { name } = outing.summit;
  const phase = getPhase(outing, now);
  const isOrganizer = useCurrentUser().id === outing.organizer?.id;
  const isAccepted = outing.participationStatus === 'accepted';
  const canEdit = isOrganizer && outing.status === 'planned';
  const canShareTripPlan = isAccepted && isUpcoming(outing, now);

  const footer = (
    <>
      {actions.errorMessage && <Notice tone="danger" message={actions.errorMessage} />}
      <OutingFooter
        outing={outing}
        phase={phase}
        isOrganizer={isOrganizer}
        actions={actions}
        onInvite={() => setOpenSheet('invitation')}
      />
    </>
  );
  return (
    <Screen isFullBleed footer={footer}>
      <HeroScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        title={name}
        height={HERO_HEIGHT}
        artwork={<OutingArtwork outing={outing} />}
        actions={
          (canEdit || canShareTripPlan) && (
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
      >
        <View style={styles.body}>
          <SyncNotice />
          <View style={styles.content}>
            <View style={styles.overview}>
              <OutingHeading outing={outing} now={now} />
              {outing.participationStatus === 'declined' && (
                <Notice
                  tone="neutral"
                  title={outing.wasRemoved ? 'The organizer removed you' : 'The organizer declined'}
                  message="You can ask again with an invitation code."
                />
              )}
              {!isAccepted && phase === 'upcoming' && (
                <LevelNotice
                  difficulty={getOutingDifficulty(outing)}
                  conditions={getConditions(outing)}
                />
              )}
              {isAccepted && <OutingAlarmCard outing={outing} />}
              {phase === 'upcoming' && <JoinRequestList outing={outing} actions={actions} />}
              {isAccepted && <ChecklistSummaryCard outing={outing} />}
              {isUpcoming(outing, now) && <DaylightCard outing={outing} canEdit={canEdit} />}
            </View>
            <SafetyGroup outing={outing} now={now} />
            {phase === 'completed' && <DebriefGroup outing={outing} />}
            <ParticipantList outing={outing} phase={phase} actions={actions} />
            <OutingPlan outing={outing} />
            {canEdit && (
              <View>
                <GroupLabel label="Guide" />
                <OutingBookingRow outing={outing} />
              </View>
            )}
          </View>
        </View>
      </HeroScrollView>
      <MenuSheet
        title={name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          canEdit && {
            label: 'Edit outing',
            icon: 'create-outline',
            onPress: () => navigation.navigate('OutingEditor', { outingId: outing.id }),
          },
          canShareTripPlan && {
            label: 'Share trip plan',
            description: 'As a message, with no alarm',
            icon: 'share-outline',
            onPress: () => setOpenSheet('tripPlan'),
          },
          canShareTripPlan && outing.pendingWrite === undefined && calendarAction,
          canEdit && {
            label: 'Cancel outing',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => actions.cancel(getBookingTerms()),
          },
        ]}
      />
      <InvitationSheet outing={outing} isOpen={openSheet === 'invitation'} onClose={closeSheet} />
      <TripPlanSheet outing={outing} isOpen={openSheet === 'tripPlan'} onClose={closeSheet} />
    </Screen>
  );
}

/** A plan keeps the group on a past outing, because its alarm can outlast the last day. */
function SafetyGroup({ outing, now }: { outing: Outing; now: Date }): ReactElement | null {
  const isAccepted = outing.participationStatus === 'accepted';
  const { plan } = useAlarm(outing.id);
  if (!isUpcoming(outing, now) && !plan) return null;
  return (
    <View>
      <GroupLabel label="Safety" />
      <ListGroup>
        {isAccepted && <HomeContactRow outingId={outing.id} />}
        <ForecastRow summit={outing.summit} />
        {isAccepted && <EmergencyCardRow summitId={outing.summitId} />}
      </ListGroup>
    </View>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <Skeleton height={HERO_HEIGHT} radius={radius.card} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={70} radius={radius.card} />
      <SkeletonList rowCount={3} leading="avatar" />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md, paddingBottom: spacing.xl },
  content: { paddingHorizontal: spacing.margin },
  overview: { gap: spacing.gap },
  skeleton: { gap: spacing.gap },
});

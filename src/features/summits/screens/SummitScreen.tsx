import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import { MiniMap, SummitArtwork } from '@/components/shared';
import {
  Button,
  GroupLabel,
  HeroScrollView,
  IconButton,
  Notice,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { SummitOutings } from '@/features/outings';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { GradeCard } from '../components/GradeCard';
import { PersonalSummitCard, RemovePersonalSummitButton } from '../components/PersonalSummitCard';
import { PersonalSummitSheet } from '../components/PersonalSummitSheet';
import { SummitHeading } from '../components/SummitHeading';
import { useCachedSummits } from '../useLoadedSummits';
import { useIsSummitUnsent, useSummit } from '../useSummits';

const HERO_HEIGHT = 210;
const MAP_HEIGHT = 130;

export function SummitScreen({ route, navigation }: RootScreenProps<'Summit'>): ReactElement {
  const query = useSummit(route.params.summitId);
  const isUnsent = useIsSummitUnsent(route.params.summitId);
  const { personalSummits, pendingIds } = useCachedSummits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(route.params.summitId),
    }),
  );
  const isModerator = useCurrentUser().role === 'moderator';
  const summit = query.data;

  if (!summit || isNotFoundError(query.error)) {
    return (
      <Screen header={<StackHeader />}>
        <QueryBoundary query={query} skeleton={<SummitSkeleton />}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }

  // After a merge, this id differs from the route's.
  const { id: summitId, name, altitudeM, difficulty, lat, lng, description, isArchived } = summit;
  const isOwn = personalSummits.some(({ id }) => id === summitId);
  const isOwnedByOther = summit.isPersonal === true && !isOwn;

  function openEditor(): void {
    if (isOwn) setIsSheetOpen(true);
    else navigation.navigate('SummitEditor', { summitId });
  }

  return (
    <Screen
      isFullBleed
      footer={
        !isArchived && (
          <Button
            label="Plan outing here"
            onPress={() => {
              navigation.navigate('OutingEditor', { summitId });
            }}
          />
        )
      }
    >
      <HeroScrollView
        title={name}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.scroll}
        height={HERO_HEIGHT}
        artwork={<SummitArtwork id={summitId} difficulty={difficulty} altitudeM={altitudeM} />}
        actions={
          (isOwn || isModerator) && (
            <IconButton
              icon="pencil-outline"
              label={isOwn ? 'Edit peak' : 'Edit summit'}
              onPress={openEditor}
            />
          )
        }
      >
        <View style={styles.heading}>
          <SummitHeading summit={summit} isPending={pendingIds.has(summitId)} />
        </View>
        <SyncNotice />
        <View style={styles.body}>
          {isArchived && (
            <Notice
              tone="warning"
              icon="archive-outline"
              message="This summit is no longer listed, so new outings can’t be planned here."
            />
          )}
          <MiniMap
            lat={lat}
            lng={lng}
            difficulty={difficulty}
            label={`Map of ${name}`}
            height={MAP_HEIGHT}
          />
          {isOwn && <PersonalSummitCard summit={summit} />}
          {isOwnedByOther && (
            <Notice
              tone="neutral"
              icon="person-outline"
              message="A climber added this peak. No moderator has checked its position, altitude or grade."
            />
          )}
          {!isUnsent && !isOwnedByOther && (
            <Button
              label="Ask assistant about this summit"
              compactLabel="Ask assistant"
              variant="secondary"
              size="medium"
              icon="sparkles-outline"
              onPress={() => {
                navigation.navigate('Assistant', { summitId });
              }}
            />
          )}
          <View>
            <GroupLabel label="Normal route" style={styles.routeLabel} />
            {description !== '' && <Text style={styles.description}>{description}</Text>}
            <GradeCard summit={summit} />
            {!isUnsent && <SummitOutings summitId={summitId} />}
          </View>
          {isOwn && <RemovePersonalSummitButton summit={summit} />}
        </View>
      </HeroScrollView>
      <PersonalSummitSheet
        isOpen={isSheetOpen}
        onClose={() => {
          setIsSheetOpen(false);
        }}
        summit={summit}
      />
    </Screen>
  );
}

function SummitSkeleton(): ReactElement {
  return (
    <View style={styles.body}>
      <Skeleton height={HERO_HEIGHT - 64} radius={radius.card} />
      <Skeleton width="55%" height={30} />
      <Skeleton width="70%" height={16} />
      <Skeleton height={40} />
      <Skeleton height={MAP_HEIGHT} radius={radius.card} />
      <Skeleton height={44} radius={radius.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { paddingBottom: spacing.xl },
  heading: { padding: spacing.margin },
  body: { gap: spacing.gap, paddingHorizontal: spacing.margin },
  routeLabel: { paddingTop: spacing.sm },
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.gap },
});

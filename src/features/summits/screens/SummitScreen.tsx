import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import { GradeBadge, MiniMap, SummitArtwork } from '@/components/shared';
import {
  Button,
  GroupLabel,
  HeroScrollView,
  IconButton,
  Notice,
  Screen,
  Skeleton,
  StackHeader,
  StatColumn,
  Text,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { SummitOutings } from '@/features/outings';
import { formatCoordinates } from '@/lib/geo';
import { useLengthFormatter } from '@/lib/length';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { GradeCard } from '../components/GradeCard';
import { useSummit } from '../useSummits';

const HERO_HEIGHT = 210;
const MAP_HEIGHT = 130;

export function SummitScreen({ route, navigation }: RootScreenProps<'Summit'>): ReactElement {
  const { summitId } = route.params;
  const query = useSummit(summitId);
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(summitId),
    }),
  );
  const { formatAltitude } = useLengthFormatter();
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

  const { name, region, altitudeM, difficulty, lat, lng, description, isArchived } = summit;
  const openAssistant = (): void => {
    navigation.navigate('Assistant', { summitId });
  };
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
          <>
            {isModerator && (
              <IconButton
                icon="pencil-outline"
                label="Edit summit"
                onPress={() => {
                  navigation.navigate('SummitEditor', { summitId });
                }}
              />
            )}
            <IconButton
              icon="sparkles-outline"
              label="Open the assistant"
              onPress={openAssistant}
            />
          </>
        }
      >
        <View style={styles.heading}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text color="textSecondary">{region}</Text>
          <View style={styles.stats}>
            <StatColumn label="Altitude" value={formatAltitude(altitudeM)} />
            <StatColumn label="Grade" value={<GradeBadge difficulty={difficulty} />} />
            <StatColumn label="Position" value={formatCoordinates(summit)} />
          </View>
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
          <Button
            label="Ask assistant about this summit"
            variant="secondary"
            size="medium"
            icon="sparkles-outline"
            onPress={openAssistant}
          />
          <View>
            <GroupLabel label="Normal route" style={styles.routeLabel} />
            {description !== '' && <Text style={styles.description}>{description}</Text>}
            <GradeCard summit={summit} />
            <SummitOutings summitId={summitId} />
          </View>
        </View>
      </HeroScrollView>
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
  heading: { padding: spacing.margin, paddingHorizontal: spacing.margin + spacing.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  body: { gap: spacing.gap, paddingHorizontal: spacing.margin },
  routeLabel: { paddingTop: spacing.sm },
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.gap },
});

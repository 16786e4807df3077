import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SyncNotice, usePullToRefresh } from '@/components/query';
import { ProfileScrollView } from '@/components/shared';
import { Badge, GroupLabel, Screen, Text } from '@/components/ui';
import { PostGrid } from '@/features/feed';
import { LEVEL_LABELS } from '@/lib/labels';
import type { QueryView } from '@/sync';
import { spacing } from '@/theme';

import { ClimbStatistics } from './ClimbStatistics';
import { RecentClimbs } from './RecentClimbs';

interface ClimberOverviewProps {
  user: Schemas['PublicUser'];
  isGuide: boolean;
  homeName?: string | null;
  profileQuery: QueryView<Schemas['ClimberProfile']>;
  actions: ReactNode;
  footer?: ReactNode;
  /** Goes between the figures and the completed outings. */
  children?: ReactNode;
}

/** The screen shared by the user's own profile and other climbers'. */
export function ClimberOverview({
  user,
  isGuide,
  homeName,
  profileQuery,
  actions,
  footer,
  children,
}: ClimberOverviewProps): ReactElement {
  const pullToRefresh = usePullToRefresh(profileQuery.refetch);
  return (
    <Screen isFullBleed footer={footer}>
      <ProfileScrollView
        user={user}
        actions={actions}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        facts={
          <>
            <Badge label={LEVEL_LABELS[user.level]} tone="accent" />
            {isGuide && <Badge label="Certified guide" tone="success" icon="check-decagram" />}
            {homeName ? <Text variant="secondary">{homeName}</Text> : null}
          </>
        }
      >
        <SyncNotice />
        <View style={styles.content}>
          <View style={styles.blocks}>
            <ClimbStatistics profile={profileQuery.data} />
            {children}
          </View>
          <RecentClimbs climbs={profileQuery.data?.recentClimbs ?? []} />
          <GroupLabel label="Posts" />
          <PostGrid userId={user.id} />
        </View>
      </ProfileScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  blocks: { gap: spacing.gap },
});

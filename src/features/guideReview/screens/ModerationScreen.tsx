import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PagedList } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  EmptyState,
  GroupLabel,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useOpenReportCount } from '@/features/moderation';
import { ProposalsRow } from '@/features/summits';
import { useNow } from '@/lib/clock';
import { createOptions } from '@/lib/labels';
import { formatRelativeTime } from '@/lib/relativeTime';
import { spacing } from '@/theme';

import { useApplicationPages } from '../api';
import { GUIDE_STATUS_LABELS } from '../labels';

export function ModerationScreen(): ReactElement {
  const isModerator = useCurrentUser().role === 'moderator';
  return (
    <Screen header={<StackHeader title="Moderation" />}>
      {isModerator ? (
        <ModerationTools />
      ) : (
        <EmptyState icon="lock-closed-outline" title="For moderators only" />
      )}
    </Screen>
  );
}

function ModerationTools(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [status, setStatus] = useState<Schemas['GuideStatus']>('pending');
  const query = useApplicationPages(status);
  const reports = useOpenReportCount();

  function describeReports(): string {
    if (!reports) return 'Posts, comments and climbers';
    if (reports.count === 0) return 'Nothing to review';
    return `${reports.count}${reports.hasMore ? '+' : ''} to review`;
  }

  return (
    <>
      <View style={styles.controls}>
        <ListGroup>
          <ListRow
            title="Reports"
            subtitle={describeReports()}
            leading={<IconTile icon="flag-outline" tone="danger" />}
            hasChevron
            onPress={() => navigation.navigate('ReportQueue')}
          />
          <ListRow
            title="Summit catalog"
            subtitle="Add, edit and archive summits"
            leading={<IconTile icon="triangle-outline" tone="accent" />}
            hasChevron
            onPress={() => navigation.navigate('SummitCatalog')}
          />
          <ProposalsRow />
        </ListGroup>
        <GroupLabel label="Guide applications" />
        <SegmentedControl
          label="Status"
          options={createOptions(GUIDE_STATUS_LABELS)}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        getKey={({ user }) => user.id}
        skeletonLeading="avatar"
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title={`No ${GUIDE_STATUS_LABELS[status].toLowerCase()} applications`}
          />
        }
        renderRow={({ user, profile, submittedAt }, position) => (
          <ListRow
            title={user.displayName}
            subtitle={`${profile.areaName} · ${formatRelativeTime(submittedAt, now)}`}
            leading={<UserAvatar user={user} size={40} />}
            position={position}
            hasChevron
            onPress={() => navigation.navigate('GuideReview', { userId: user.id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
});

import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary, SyncNotice, useStaleDataReport } from '@/components/query';
import {
  Button,
  EmptyState,
  Deferred,
  IconButton,
  Screen,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import { inventoryQuery, useInventory } from '@/features/gear';
import { useOuting } from '@/features/outings';
import { ReminderPrompt } from '@/features/reminders';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { ChecklistSheets } from '../components/ChecklistSheets';
import { ChecklistSkeleton } from '../components/ChecklistSkeleton';
import { EmptyChecklist } from '../components/EmptyChecklist';
import { PackActionBar } from '../components/PackActionBar';
import { PackView } from '../components/PackView';
import { TeamView } from '../components/TeamView';
import { allowsPartners, type ChecklistPlan } from '../plan';
import type { ChecklistSheet } from '../types';
import { useChecklists } from '../useChecklists';
import { formatOutingSubtitle } from '../formatters';

const VIEW_OPTIONS = [
  { value: 'mine', label: 'My pack' },
  { value: 'team', label: 'Team' },
] as const;

export function ChecklistScreen({ navigation, route }: RootScreenProps<'Checklist'>): ReactElement {
  const { outingId, view } = route.params;
  const queryClient = useQueryClient();
  const [sheet, setSheet] = useState<ChecklistSheet | null>(null);
  const outingQuery = useOuting(outingId);
  const isOutsider =
    isNotFoundError(outingQuery.error) ||
    (outingQuery.data !== undefined && outingQuery.data.participationStatus !== 'accepted');
  const outing = isOutsider ? undefined : outingQuery.data;
  const [planQuery] = useChecklists(useMemo(() => (outing ? [outing] : []), [outing]));
  const query = planQuery ?? { ...outingQuery, data: undefined };
  const plan = isNotFoundError(query.error) ? undefined : query.data;

  // The warnings come from the inventory.
  useStaleDataReport(useInventory());

  const hasTeamView = plan !== undefined && allowsPartners(plan.outing);
  const isTeamView = hasTeamView && view === 'team';
  const hasMenu = plan !== undefined && (!plan.isReadOnly || plan.entries.length > 0 || isTeamView);

  function refetchSources(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) =>
        queryKey.includes(outingId) || partialMatchKey(queryKey, inventoryQuery.queryKey),
    });
  }

  function renderView(loadedPlan: ChecklistPlan): ReactElement {
    const viewProps = { plan: loadedPlan, openSheet: setSheet };
    if (isTeamView) return <TeamView {...viewProps} refetch={refetchSources} />;
    if (loadedPlan.entries.length === 0) return <EmptyChecklist {...viewProps} />;
    return (
      <PackView
        {...viewProps}
        refetch={refetchSources}
        footer={!loadedPlan.isReadOnly && <ReminderPrompt />}
      />
    );
  }

  if (isOutsider) {
    return (
      <Screen header={<StackHeader title="Gear checklist" />}>
        <EmptyState
          icon="lock-closed-outline"
          title="You’re not on this outing"
          message="Its checklist and team gear open only for its participants."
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
  return (
    <Screen
      header={
        <StackHeader
          title={outing?.summit.name ?? 'Gear checklist'}
          subtitle={outing && formatOutingSubtitle(outing)}
          actions={
            hasMenu && (
              <IconButton
                icon="ellipsis-horizontal"
                label="Checklist options"
                onPress={() => setSheet({ name: 'menu' })}
              />
            )
          }
        />
      }
      footer={
        plan &&
        !plan.isReadOnly &&
        !isTeamView && <PackActionBar plan={plan} openSheet={setSheet} />
      }
    >
      <SyncNotice />
      {hasTeamView && (
        <SegmentedControl
          label="Checklist view"
          options={VIEW_OPTIONS}
          value={isTeamView ? 'team' : 'mine'}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
          style={styles.views}
        />
      )}
      <QueryBoundary query={query} skeleton={<ChecklistSkeleton />}>
        {renderView}
      </QueryBoundary>
      {plan && (
        <Deferred>
          <ChecklistSheets
            plan={plan}
            listKind={isTeamView ? 'team_gear' : 'checklist'}
            sheet={sheet}
            openSheet={setSheet}
            onClose={() => setSheet(null)}
          />
        </Deferred>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: spacing.margin, marginBottom: spacing.sm },
});

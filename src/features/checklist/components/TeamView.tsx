import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, usePullToRefresh } from '@/components/query';
import { Card, getRowPosition, GroupLabel, Text, VirtualList } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import {
  computeLoad,
  getTeamGearQuery,
  hasPartners,
  MemberLoadRow,
  TeamEntryRow,
  TeamGearAge,
} from '@/features/teamGear';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { findPartnerName, isLoadEstimated, listTeamEntries, type ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { summarizeChecklist, usePacking } from '../useChecklists';
import { hasEstimatedEntry, sumEntryWeights } from '../weights';
import { describeOwnership } from '../formatters';
import { MissingTeamGear } from './MissingTeamGear';
import { WarningBanner } from './WarningBanner';

interface TeamViewProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
  refetch: () => Promise<unknown>;
}

/** The user's own part comes from their checklist, so it includes unsent changes. */
export function TeamView(props: TeamViewProps): ReactElement {
  const query = useQuery(getTeamGearQuery(props.plan.outing));
  if (!hasPartners(props.plan.outing)) return <TeamList {...props} />;
  return (
    <QueryBoundary query={query}>
      {() => <TeamList {...props} updatedAt={query.dataUpdatedAt} />}
    </QueryBoundary>
  );
}

function TeamList({
  plan,
  openSheet,
  refetch,
  updatedAt,
}: TeamViewProps & { updatedAt?: number }): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const user = useCurrentUser();
  const packing = usePacking(plan.outing);
  const refreshProps = usePullToRefresh(refetch);
  const entries = useMemo(() => listTeamEntries(plan, packing.packedIds), [plan, packing]);
  const loads = [{ user, ...summarizeChecklist(plan, packing) }, ...plan.partners].map(
    (member) => ({
      member,
      loadG: computeLoad(member.user.id, member.totalWeightG, entries).loadG,
      isEstimated: isLoadEstimated({ ...member, userId: member.user.id }, entries),
    }),
  );
  const heaviestLoadG = Math.max(...loads.map(({ loadG }) => loadG));
  const combinedLoadG = loads.reduce((sumG, { loadG }) => sumG + loadG, 0);

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.gearItemId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: entry, index }) => (
        <TeamEntryRow
          entry={entry}
          description={describeOwnership(plan, entry)}
          warning={entry.warning}
          position={getRowPosition(index, entries.length)}
          onPress={
            entry.ownerId === plan.userId && !plan.isReadOnly
              ? (): void => openSheet({ name: 'entry', gearItemId: entry.gearItemId })
              : undefined
          }
        />
      )}
      ListHeaderComponent={
        <View>
          <WarningBanner plan={plan} openSheet={openSheet} />
          {!plan.isReadOnly && <MissingTeamGear plan={plan} />}
          <GroupLabel
            label="Team gear"
            trailing={formatWeight(sumEntryWeights(entries), hasEstimatedEntry(entries))}
          />
        </View>
      }
      ListEmptyComponent={
        <Card>
          <Text color="textSecondary">
            {plan.isReadOnly
              ? 'No gear was shared on this outing.'
              : 'Nothing is shared yet. Open an item’s options in My pack to mark it as team gear.'}
          </Text>
        </Card>
      }
      ListFooterComponent={
        <View>
          <GroupLabel
            label="Who carries what"
            trailing={formatWeight(
              combinedLoadG,
              loads.some((load) => load.isEstimated),
            )}
          />
          {loads.map(({ member, loadG, isEstimated }, index) => (
            <MemberLoadRow
              key={member.user.id}
              member={member}
              name={findPartnerName(plan, member.user.id) ?? 'You'}
              loadG={loadG}
              isEstimated={isEstimated}
              heaviestLoadG={heaviestLoadG}
              position={getRowPosition(index, loads.length)}
            />
          ))}
          <View style={styles.footnote}>
            {updatedAt === undefined ? (
              <Text variant="secondary" align="center">
                Partners see your team gear and your totals, never the rest of your list.
              </Text>
            ) : (
              <TeamGearAge updatedAt={updatedAt} />
            )}
          </View>
        </View>
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  footnote: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});

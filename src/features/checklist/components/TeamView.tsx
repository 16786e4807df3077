import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, showErrorToast, usePullToRefresh } from '@/components/query';
import { Button, Card, getRowPosition, GroupLabel, Text, VirtualList } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { canManageGuests } from '@/features/outings';
import {
  CarrierSheet,
  computeLoad,
  getTeamGearQuery,
  GuestEntrySheet,
  hasPartners,
  MemberLoadRow,
  TeamEntryRow,
  TeamGearAge,
  updateGuestEntryWrite,
  type MemberLoad,
  type TeamEntry,
} from '@/features/teamGear';
import { useWeightFormatter } from '@/lib/weight';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { useChecklistActions } from '../ChecklistActions';
import { describeOwnership } from '../formatters';
import { findPartnerName, isLoadEstimated, listTeamEntries, type ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { summarizeChecklist, usePacking } from '../useChecklists';
import { hasEstimatedEntry, sumEntryWeights } from '../weights';
import { MissingTeamGear } from './MissingTeamGear';
import { RequiredGearGroup } from './RequiredGearGroup';
import { WarningBanner } from './WarningBanner';

interface TeamViewProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
  refetch: () => Promise<unknown>;
}

/** The user's own part comes from their checklist, so it includes unsent changes. */
export function TeamView(props: TeamViewProps): ReactElement {
  const { outing } = props.plan;
  const query = useQuery(getTeamGearQuery(outing));
  // A party whose only partners are unsent guests has nothing on the server.
  const isUnsentParty =
    !query.data && outing.pendingWrite !== undefined && outing.participants.length === 1;
  if (!hasPartners(outing) || isUnsentParty) return <TeamList {...props} />;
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
  const queue = useWriteQueue();
  const actions = useChecklistActions(plan);
  const packing = usePacking(plan.outing);
  const refreshProps = usePullToRefresh(refetch);
  const [handedItemId, setHandedItemId] = useState<string>();
  const [guestSheet, setGuestSheet] = useState<{ entry?: TeamEntry } | null>(null);
  const entries = useMemo(() => listTeamEntries(plan, packing.packedIds), [plan, packing]);
  const loads = [{ user, ...summarizeChecklist(plan, packing) }, ...plan.partners].map(
    (member): MemberLoad => ({
      member,
      name: findPartnerName(plan, member.user.id) ?? 'You',
      loadG: computeLoad(member.user.id, member.totalWeightG, entries).loadG,
      isEstimated: isLoadEstimated({ ...member, userId: member.user.id }, entries),
    }),
  );
  const managedGuests = canManageGuests(plan.outing, plan.userId) ? plan.outing.guests : undefined;

  function canEditEntry({ ownerId }: TeamEntry): boolean {
    if (ownerId === plan.userId) return !plan.isReadOnly;
    return managedGuests?.some((guest) => guest.id === ownerId) ?? false;
  }

  function editEntry(entry: TeamEntry): void {
    if (entry.ownerId === plan.userId) openSheet({ name: 'entry', gearItemId: entry.gearItemId });
    else setGuestSheet({ entry });
  }

  function openEntry(entry: TeamEntry): void {
    if (plan.otherCarriers.length > 0) setHandedItemId(entry.gearItemId);
    else editEntry(entry);
  }

  function setCarrier(entry: TeamEntry, carrierId: string): void {
    const ownEntry = plan.entries.find(({ gearItemId }) => gearItemId === entry.gearItemId);
    if (ownEntry) {
      actions.updateEntry(ownEntry, { carrierId: carrierId === plan.userId ? null : carrierId });
    } else {
      const payload = {
        outingId: plan.outing.id,
        gearItemId: entry.gearItemId,
        name: entry.item.name,
        changes: { carrierId },
      };
      queue.enqueue(updateGuestEntryWrite, payload).catch(showErrorToast);
    }
  }

  return (
    <>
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
            onPress={canEditEntry(entry) ? (): void => openEntry(entry) : undefined}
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
            {Boolean(managedGuests?.length) && (
              <Button
                label="Add a guest’s gear"
                icon="add"
                variant="secondary"
                size="medium"
                style={styles.guestButton}
                onPress={() => setGuestSheet({})}
              />
            )}
            <MemberLoads loads={loads} />
            <RequiredGearGroup plan={plan} />
            <View style={styles.footnote}>
              <Text variant="secondary" align="center">
                Partners see your team gear, your totals and whether you have the required gear,
                never the rest of your list.
              </Text>
              {updatedAt !== undefined && <TeamGearAge updatedAt={updatedAt} />}
            </View>
          </View>
        }
        {...refreshProps}
      />
      <CarrierSheet
        entry={entries.find((entry) => entry.gearItemId === handedItemId)}
        carriers={[user, ...plan.otherCarriers]}
        loads={loads}
        onSelect={setCarrier}
        onEdit={editEntry}
        onClose={() => setHandedItemId(undefined)}
      />
      <GuestEntrySheet
        outing={plan.outing}
        entry={
          entries.find((entry) => entry.gearItemId === guestSheet?.entry?.gearItemId) ??
          guestSheet?.entry
        }
        isOpen={guestSheet !== null}
        onClose={() => setGuestSheet(null)}
      />
    </>
  );
}

function MemberLoads({ loads }: { loads: readonly MemberLoad[] }): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const heaviestLoadG = Math.max(...loads.map(({ loadG }) => loadG));
  const combinedLoadG = loads.reduce((sumG, { loadG }) => sumG + loadG, 0);
  const isEstimated = loads.some((load) => load.isEstimated);
  return (
    <View>
      <GroupLabel label="Who carries what" trailing={formatWeight(combinedLoadG, isEstimated)} />
      {loads.map((load, index) => (
        <MemberLoadRow
          key={load.member.user.id}
          {...load}
          heaviestLoadG={heaviestLoadG}
          position={getRowPosition(index, loads.length)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  guestButton: { marginTop: spacing.sm },
  footnote: { gap: spacing.xs, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});

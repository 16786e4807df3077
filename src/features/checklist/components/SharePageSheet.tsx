import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice } from '@/components/query';
import {
  Badge,
  Button,
  Card,
  GroupLabel,
  ListRow,
  ListSheet,
  Notice,
  showToast,
  Text,
  type RowPosition,
} from '@/components/ui';
import { useUnitSystem } from '@/lib/preferences';
import { useServices } from '@/services';
import { useIsOnline } from '@/sync';
import { spacing } from '@/theme';

import { getSharedListsQuery, revokeSharedList, shareList } from '../api';
import type { ChecklistPlan } from '../plan';
import { toPageContent, type SharedListKind } from '../sharedList';
import { useSharedListBuilder } from '../useSharedListBuilder';

type Row = Schemas['SharedListRow'];

interface SharePageSheetProps {
  plan: ChecklistPlan;
  kind: SharedListKind;
  isOpen: boolean;
  onClose: () => void;
}

const EMPTY_CONTENT = { title: '', subtitle: '', total: '', summary: '', rows: [] };

/** Previews the page. The server stores exactly this content. */
export function SharePageSheet({ plan, kind, isOpen, onClose }: SharePageSheetProps): ReactElement {
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  const unitSystem = useUnitSystem();
  const buildList = useSharedListBuilder(plan, kind);
  const outingId = plan.outing.id;
  const canReachOuting = useIsOnline() && plan.outing.pendingWrite !== 'create';
  const listsQuery = getSharedListsQuery(outingId);
  const isShared = useQuery({ ...listsQuery, enabled: isOpen && canReachOuting }).data?.lists.some(
    (list) => list.kind === kind,
  );
  const content = isOpen ? toPageContent(buildList(), unitSystem) : EMPTY_CONTENT;
  const change = useMutation({
    mutationFn: async (action: 'share' | 'revoke') => {
      if (action === 'revoke') {
        await revokeSharedList(outingId, kind);
        showToast({ message: 'The link no longer works.' });
        return;
      }
      const { pageUrl } = await shareList(outingId, kind, content);
      await sharing.shareText(`${content.title}\n${pageUrl}`);
    },
    onSettled: () => queryClient.invalidateQueries(listsQuery),
  });

  const footer = (
    <>
      {change.error && <Notice tone="danger" message={getErrorMessage(change.error)} />}
      <Button
        label={isShared ? 'Update and share link' : 'Share link'}
        icon="share-outline"
        disabled={!canReachOuting || content.rows.length === 0}
        isLoading={change.isPending && change.variables === 'share'}
        onPress={() => change.mutate('share')}
      />
      {isShared && (
        <Button
          label="Revoke link"
          variant="text"
          disabled={!canReachOuting}
          isLoading={change.isPending && change.variables === 'revoke'}
          onPress={() => change.mutate('revoke')}
        />
      )}
    </>
  );
  return (
    <ListSheet<Row>
      title="Share as a page"
      isOpen={isOpen}
      onClose={onClose}
      footer={footer}
      data={content.rows}
      getItemType={(row) => (row.isHeading ? 'heading' : 'entry')}
      renderItem={({ item, index }) => (
        <PreviewRow row={item} position={getPosition(content.rows, index)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionRequiredNotice action="share or revoke a page" />
          <Text color="textSecondary">
            Anyone with the link sees what is below, without the app, until you revoke it or 7 days
            after the outing.
          </Text>
          <Card variant="summary" style={styles.summary}>
            <Text variant="bodyStrong" color="onSummary">
              {content.title}
            </Text>
            <Text variant="figureLarge" color="onSummary">
              {content.total}
            </Text>
            <Text variant="secondary" color="onSummarySecondary">
              {content.subtitle} · {content.summary}
            </Text>
          </Card>
        </View>
      }
    />
  );
}

function getPosition(rows: Row[], index: number): RowPosition {
  const isLast = index === rows.length - 1 || rows[index + 1]?.isHeading;
  if (rows[index - 1]?.isHeading) return isLast ? 'only' : 'first';
  return isLast ? 'last' : 'middle';
}

function PreviewRow({ row, position }: { row: Row; position: RowPosition }): ReactElement {
  if (row.isHeading) return <GroupLabel label={row.text} trailing={row.figure} />;
  const subtitle = (row.detail ?? row.warning) && (
    <>
      {row.detail && <Text variant="secondary">{row.detail}</Text>}
      {row.warning && <Badge label={row.warning} tone="danger" />}
    </>
  );
  return <ListRow title={row.text} subtitle={subtitle} trailing={row.figure} position={position} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  summary: { gap: spacing.xxs },
});

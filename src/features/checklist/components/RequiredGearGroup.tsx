import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import {
  Badge,
  Button,
  ButtonRow,
  GroupLabel,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  showToast,
  Text,
} from '@/components/ui';
import { GearIcon } from '@/features/gear';
import { canSetRequiredGear } from '@/features/outings';
import { sendRequiredGearReminders } from '@/features/teamGear';
import { formatCount } from '@/lib/text';
import { getIsOnline, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { formatQuantity } from '../formatters';
import { findPartnerName, type ChecklistPlan } from '../plan';
import { listRequiredGearStatuses, type RequiredGearStatus } from '../requiredGear';
import { RequiredGearSheet } from './RequiredGearSheet';

/** The required gear with who has it, and its editor for whoever may set it. */
export function RequiredGearGroup({ plan }: { plan: ChecklistPlan }): ReactElement | null {
  const { outing } = plan;
  const [isEditing, setIsEditing] = useState(false);
  const statuses = useMemo(() => listRequiredGearStatuses(plan), [plan]);
  const canEdit = canSetRequiredGear(outing, plan.userId);
  if (statuses.length === 0 && !canEdit) return null;

  const coveredCount = statuses.filter((status) => status.isCovered).length;
  const uncoveredIds = new Set(statuses.flatMap((status) => status.missingUserIds));
  uncoveredIds.delete(plan.userId);
  return (
    <View>
      <GroupLabel
        label="Required gear"
        trailing={statuses.length > 0 ? `${coveredCount} / ${statuses.length}` : undefined}
      />
      {statuses.length > 0 && (
        <View style={styles.summary}>
          {Boolean(outing.guestCount) && (
            <Text variant="secondary" style={styles.note}>
              Guests have no list, so their personal gear isn’t checked here.
            </Text>
          )}
          {canEdit && (
            <ButtonRow>
              <Button
                label="Edit list"
                variant="neutral"
                size="medium"
                onPress={() => setIsEditing(true)}
              />
              {uncoveredIds.size > 0 && (
                <RemindButton outingId={outing.id} partnerCount={uncoveredIds.size} />
              )}
            </ButtonRow>
          )}
        </View>
      )}
      <ListGroup>
        {statuses.map((status) => (
          <StatusRow key={status.gearType.id} plan={plan} status={status} />
        ))}
        {statuses.length === 0 && (
          <ListRow
            title="Set the required gear"
            subtitle="See who has it, and remind who doesn’t"
            leading={<IconTile icon="list" tone="accent" />}
            hasChevron
            onPress={() => setIsEditing(true)}
          />
        )}
      </ListGroup>
      <RequiredGearSheet
        outing={outing}
        warningDates={plan.warningDates}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}

interface StatusRowProps {
  plan: ChecklistPlan;
  status: RequiredGearStatus;
}

function StatusRow({ plan, status }: StatusRowProps): ReactElement {
  const { required, gearType, isCovered, teamQuantity, coveredUserIds, missingUserIds } = status;
  const formatNames = (userIds: string[]): string =>
    userIds.map((userId) => findPartnerName(plan, userId) ?? 'You').join(', ');
  const coveredText = required.isTeam
    ? `${teamQuantity} of ${required.quantity} for the party`
    : coveredUserIds.length > 0 && `Listed: ${formatNames(coveredUserIds)}`;
  const missingText = missingUserIds.length > 0 && `Not yet: ${formatNames(missingUserIds)}`;
  return (
    <ListRow
      title={gearType.name}
      titleSuffix={formatQuantity(required.quantity)}
      label={[gearType.name, coveredText, missingText].filter(Boolean).join('. ')}
      leading={<GearIcon gearType={gearType.id} category={gearType.category} />}
      subtitle={
        <View style={styles.lines}>
          {coveredText && <Text variant="secondary">{coveredText}</Text>}
          {missingText && (
            <Text variant="secondary" color="warning">
              {missingText}
            </Text>
          )}
        </View>
      }
      trailing={
        isCovered ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          <Badge label="Missing" tone="warning" />
        )
      }
    />
  );
}

function RemindButton(props: { outingId: string; partnerCount: number }): ReactElement {
  const queue = useWriteQueue();
  const reminder = useMutation({
    mutationFn: async () => {
      // The server reminds of its own copy of the list, so unsent edits go first.
      await queue.flush();
      return sendRequiredGearReminders(props.outingId);
    },
    onSuccess: ({ recipientCount }) =>
      showToast({
        message:
          recipientCount > 0
            ? `Reminded ${formatCount(recipientCount, 'partner')}`
            : 'Your partners have listed everything',
      }),
    onError: showErrorToast,
  });
  return (
    <Button
      label={`Remind ${props.partnerCount}`}
      accessibilityLabel={`Remind ${formatCount(props.partnerCount, 'partner')}`}
      icon="notifications-outline"
      variant="secondary"
      size="medium"
      isLoading={reminder.isPending}
      onPress={() =>
        getIsOnline() ? reminder.mutate() : showToast({ message: 'A reminder needs a connection.' })
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  lines: { flex: 1 },
});

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { QueryBoundary, showErrorToast, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  GroupLabel,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StackHeader,
  Text,
  useConfirm,
} from '@/components/ui';
import { formatStart, useOuting, type Outing } from '@/features/outings';
import { useReminderSettings } from '@/features/reminders';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';
import { spacing } from '@/theme';

import { cachePlan, removePlan, safetyOverviewQuery } from '../api';
import { AlarmCard } from '../components/AlarmCard';
import { ALARM_LIMITS_TEXT, isAwaitingCheckIn } from '../formatters';
import type { SafetyPlan } from '../types';
import { useAlarm } from '../useAlarm';

const EDIT_LABELS: Record<SafetyPlan['status'], string> = {
  armed: 'Edit',
  alerted: 'Edit',
  checked_in: 'Set a new alarm',
  ended: 'Set a new alarm',
  declined: 'Choose someone else',
  mail_refused: 'Correct the address',
};

export function HomeContactScreen({
  navigation,
  route,
}: RootScreenProps<'HomeContact'>): ReactElement {
  const { outingId, action } = route.params;
  const outingQuery = useOuting(outingId);
  const overviewQuery = useQuery(safetyOverviewQuery);
  const refreshProps = usePullToRefresh(overviewQuery.refetch);
  const alarm = useAlarm(outingId);
  const { plan } = alarm;
  const outing = outingQuery.data;
  // A check-in that is still queued would end the new alarm.
  const canEdit = outing !== undefined && outing.status !== 'cancelled' && !alarm.hasUnsentCheckIn;
  const openEditor = (): void => navigation.navigate('HomeContactEditor', { outingId });

  function renderContent(loadedOuting: Outing): ReactElement {
    if (!plan) {
      return (
        <EmptyState
          icon="home-outline"
          title="No alarm is set"
          message="A home contact gets your trip plan, and an email if you don’t check in on time."
          actions={canEdit && <Button label="Add a home contact" onPress={openEditor} />}
        />
      );
    }
    return (
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <AlarmCard
          outing={loadedOuting}
          alarm={alarm}
          action={action}
          onActionChange={(nextAction) => navigation.setParams({ action: nextAction })}
        />
        {plan.status === 'armed' && plan.isPageOutdated && canEdit && (
          <Notice
            tone="warning"
            message="The route, the meeting point or the party has changed. Save again to show it on their page."
            actionLabel="Review"
            onAction={openEditor}
          />
        )}
        {plan.status === 'armed' && <ReminderNotice />}
        <PlanDetails plan={plan} />
        <Text variant="secondary" style={styles.limits}>
          {ALARM_LIMITS_TEXT}
        </Text>
        <RemoveButton plan={plan} />
      </ScrollView>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Home contact"
          subtitle={outing && `${outing.summit.name} · ${formatStart(outing)}`}
        />
      }
      footer={
        plan &&
        canEdit && (
          <Button label={EDIT_LABELS[plan.status]} variant="secondary" onPress={openEditor} />
        )
      }
    >
      <QueryBoundary query={outingQuery}>
        {(loadedOuting) => (
          <QueryBoundary query={overviewQuery}>{() => renderContent(loadedOuting)}</QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ReminderNotice(): ReactElement | null {
  const { permission, requestPermission } = useReminderSettings();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off, so you won’t be reminded to check in."
      actionLabel="Turn on"
      onAction={() =>
        permission === 'denied' ? Linking.openSettings().catch(showErrorToast) : requestPermission()
      }
    />
  );
}

function PlanDetails({ plan }: { plan: SafetyPlan }): ReactElement {
  const { contactName, contactEmail, contactPhone, climberPhone, car } = plan.contact;
  return (
    <View>
      <GroupLabel label="Trip plan" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title={contactName}
          subtitle={[contactEmail, contactPhone].filter(Boolean).join('\n')}
        />
        {climberPhone !== '' && (
          <ListRow
            leading={<IconTile icon="call-outline" />}
            title="Your phone"
            subtitle={climberPhone}
          />
        )}
        {car !== '' && (
          <ListRow leading={<IconTile icon="car-outline" />} title="Car" subtitle={car} />
        )}
        {plan.note !== '' && (
          <ListRow
            leading={<IconTile icon="document-text-outline" />}
            title="Note"
            subtitle={plan.note}
          />
        )}
        <ListRow
          leading={<IconTile icon="open-outline" />}
          title="See their page"
          subtitle="Opens in your browser"
          role="link"
          hasChevron
          onPress={() => void Linking.openURL(plan.pageUrl).catch(showErrorToast)}
        />
      </ListGroup>
    </View>
  );
}

function RemoveButton({ plan }: { plan: SafetyPlan }): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const removal = useMutation({
    mutationFn: () => removePlan(plan.outingId),
    onSuccess: () => cachePlan(queryClient, plan.outingId, null),
    onError: showErrorToast,
  });

  async function confirmRemoval(): Promise<void> {
    const alarmEffect = isAwaitingCheckIn(plan) ? 'The alarm ends, and we tell them so. ' : '';
    const isConfirmed = await confirm({
      title: `Remove ${plan.contact.contactName}?`,
      message: `${alarmEffect}Their page stops working, and Firnline no longer suggests them.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Button
      label="Remove contact"
      variant="dangerSecondary"
      size="medium"
      disabled={!isOnline}
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.margin, paddingBottom: spacing.xl },
  limits: { paddingHorizontal: spacing.xs },
});

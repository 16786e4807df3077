import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ConnectionRequiredNotice, QueryBoundary } from '@/components/query';
import {
  Button,
  FormScreen,
  FormTextField,
  GroupLabel,
  Notice,
  Screen,
  StackHeader,
  Text,
  useDiscardGuard,
} from '@/components/ui';
import { useCurrentUser, VerifyEmailNotice } from '@/features/account';
import { formatStart, useOuting, type Outing } from '@/features/outings';
import { useReminderSettings } from '@/features/reminders';
import { hasChanges, setSubmitError } from '@/lib/forms';
import { useChangeSender } from '@/lib/useChangeSender';
import { useFreshRecord } from '@/lib/useFreshRecord';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';

import { cachePlan, safetyOverviewQuery, savePlan, updatePlan } from '../api';
import { AlarmTimeFields } from '../components/AlarmTimeFields';
import { PagePreviewSheet } from '../components/PagePreviewSheet';
import { ALARM_LIMITS_TEXT, isAwaitingCheckIn } from '../formatters';
import { getInitialValues, getPlanChanges, planSchema, type PlanValues } from '../planForm';
import type { SafetyOverview } from '../types';
import { useAlarm } from '../useAlarm';

export function HomeContactEditorScreen({
  route,
}: RootScreenProps<'HomeContactEditor'>): ReactElement {
  const outingQuery = useOuting(route.params.outingId);
  const overviewQuery = useQuery({ ...safetyOverviewQuery, refetchOnMount: 'always' });
  if (outingQuery.data && overviewQuery.data)
    return <PlanForm outing={outingQuery.data} overview={overviewQuery.data} />;
  return (
    <Screen header={<StackHeader title="Home contact" />}>
      <QueryBoundary query={outingQuery}>
        {() => <QueryBoundary query={overviewQuery}>{() => null}</QueryBoundary>}
      </QueryBoundary>
    </Screen>
  );
}

/** Saving is never queued: an alarm that the server has not confirmed is no cover. */
function PlanForm({
  outing,
  overview,
}: {
  outing: Outing;
  overview: SafetyOverview;
}): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { requestPermission } = useReminderSettings();
  const { needsEmailVerification } = useCurrentUser();
  const { plan } = useAlarm(outing.id);
  const canReachOuting = useIsOnline() && outing.pendingWrite === undefined;
  const [openedAt] = useState(() => new Date());
  const defaultValues = getInitialValues(outing, overview, openedAt);
  const form = useForm({ resolver: standardSchemaResolver(planSchema), defaultValues });
  const shownValues = useFreshRecord(form, defaultValues, (values) => values);
  const { control, formState } = form;
  const { allowRemoval } = useDiscardGuard(formState.isDirty);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  // Kept outside the form, whose errors can be scrolled out of view or cleared by fresh values.
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const sendChanges = useChangeSender();

  const openPreview = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  });

  async function saveValues(values: PlanValues, changes: Partial<PlanValues>): Promise<void> {
    if (!isAwaitingCheckIn(plan)) {
      cachePlan(queryClient, outing.id, await savePlan(outing.id, values));
      return;
    }
    // An empty update still shares the outing's current route, meeting point and party.
    if (hasChanges(changes) || plan?.isPageOutdated) {
      cachePlan(queryClient, outing.id, await updatePlan(outing.id, changes));
    }
  }

  const submitForm = form.handleSubmit(async (values) => {
    setIsPreviewOpen(false);
    setSaveErrorMessage(undefined);
    try {
      await sendChanges(values, getPlanChanges(shownValues, values), (changes) =>
        saveValues(values, changes),
      );
    } catch (error) {
      setSubmitError(form, error);
      setSaveErrorMessage(getErrorMessage(error));
      // A lost response may have armed the alarm.
      void queryClient.invalidateQueries(safetyOverviewQuery);
      return;
    }
    allowRemoval();
    navigation.goBack();
    await requestPermission();
  });

  const footer = (
    <>
      {saveErrorMessage && <Notice tone="danger" message={saveErrorMessage} />}
      <Button
        label="Continue"
        disabled={!canReachOuting || needsEmailVerification}
        isLoading={formState.isSubmitting}
        onPress={openPreview}
      />
      <PagePreviewSheet
        outing={outing}
        values={form.getValues()}
        confirmLabel={isAwaitingCheckIn(plan) ? 'Save' : 'Set the alarm'}
        isOpen={isPreviewOpen}
        onConfirm={submitForm}
        onClose={() => setIsPreviewOpen(false)}
      />
    </>
  );
  return (
    <FormScreen
      header={
        <StackHeader
          title="Home contact"
          subtitle={`${outing.summit.name} · ${formatStart(outing)}`}
        />
      }
      footer={footer}
    >
      <VerifyEmailNotice message="Until then, we can’t email a home contact or set an alarm." />
      <ConnectionRequiredNotice action="set or change the alarm" />
      <Text color="textSecondary">
        We email them your trip plan now, and again if you haven’t checked in on time. They need no
        app.
      </Text>
      <FormTextField
        control={control}
        name="contactName"
        label="Their name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label="Their email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <AlarmTimeFields control={control} outing={outing} />
      <Notice tone="warning" message={ALARM_LIMITS_TEXT} />
      <GroupLabel label="Optional" />
      <FormTextField
        control={control}
        name="contactPhone"
        label="Their phone"
        hint="For an SMS when you have no internet."
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="climberPhone"
        label="Your phone"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="car"
        label="Car"
        hint="Make, color, plate and where it is parked."
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Escape routes, clothing, anything that helps a search."
        multiline
      />
    </FormScreen>
  );
}

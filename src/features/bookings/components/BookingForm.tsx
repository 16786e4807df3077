import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { ApiError } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  Button,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  StackHeader,
  Stepper,
  Text,
  useDiscardGuard,
} from '@/components/ui';
import { SummitPickerField, useSummit, type Summit } from '@/features/summits';
import { getToday } from '@/lib/calendarDate';
import { useNow } from '@/lib/clock';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import { formatMoney, formatShortMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { splitInstant } from '@/lib/zonedTime';
import type { BookingPreset } from '@/navigation/types';
import { spacing } from '@/theme';

import { getPresetDays, type DayRange } from '../days';
import type { Booking, PaymentMode } from '../types';
import { useBookingRequest } from '../useBookingRequest';
import { BookingTermsNotice } from './BookingTermsNotice';
import { CardEntryHost } from './CardEntryHost';
import { DaysField } from './DaysField';

const MAX_MESSAGE_LENGTH = API_LIMITS.BookingCreate.message.maxLength;

const FIELD_NAMES: Record<string, string> = {
  days: 'the days',
  summit: 'the summit',
  partySize: 'the party size',
  message: 'the message',
};

const bookingSchema = z.object({
  days: z.custom<DayRange>(Boolean, 'Choose a day.'),
  summit: z.custom<Summit>(Boolean, 'Choose a summit.'),
  partySize: z.number(),
  message: createTextSchema(MAX_MESSAGE_LENGTH),
});

interface BookingFormProps {
  guide: Schemas['Guide'];
  paymentMode: PaymentMode;
  preset: BookingPreset;
  /** Called after a refusal, which may mean that the guide's terms or free days have changed. */
  onRefusal: () => void;
  onSent: (booking: Booking) => void;
}

export function BookingForm(props: BookingFormProps): ReactElement {
  const { guide, paymentMode, preset, onRefusal, onSent } = props;
  const now = useNow();
  const { dayRateCents, currency, maxPartySize } = guide.profile;
  const { sendRequest, isUnresolved, confirmWithdrawal } = useBookingRequest();
  const form = useForm({
    resolver: standardSchemaResolver(bookingSchema),
    defaultValues: { days: getPresetDays(preset, getToday(now)), partySize: 1, message: '' },
  });
  const { control, formState, getValues, setValue } = form;
  const { allowRemoval } = useDiscardGuard(
    isUnresolved || formState.isSubmitting || Object.keys(formState.dirtyFields).length > 0,
    getRemovalConfirmation(),
  );
  const { days, summit } = useWatch({ control });
  const timeZone = summit?.timeZone;
  const today = timeZone ? splitInstant(now, timeZone).date : getToday(now);
  const dayRate = formatShortMoney(dayRateCents, currency);
  const invalidFieldNames = Object.keys(formState.errors).flatMap(
    (name) => FIELD_NAMES[name] ?? [],
  );
  const dayCount = days?.dayCount ?? 1;
  const amount = formatMoney(dayRateCents * dayCount, currency);

  function getRemovalConfirmation(): (() => Promise<boolean>) | undefined {
    // The result of a request in flight decides what leaving means.
    if (formState.isSubmitting) return () => Promise.resolve(false);
    return isUnresolved ? confirmWithdrawal : undefined;
  }

  const presetSummit = useSummit(preset.summitId).data;
  useEffect(() => {
    if (presetSummit && !getValues('summit')) setValue('summit', presetSummit);
  }, [presetSummit, getValues, setValue]);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const booking = await sendRequest({
        ...values.days,
        guideId: guide.user.id,
        summitId: values.summit.id,
        outingId: preset.outingId,
        partySize: values.partySize,
        message: values.message,
        expectedTerms: { dayRateCents, currency, paymentMode },
      });
      if (!booking) return;
      allowRemoval();
      onSent(booking);
    } catch (error) {
      const { date, summitId } = error instanceof ApiError ? error.fields : {};
      if (date) form.setError('days', { message: date });
      else if (summitId) form.setError('summit', { message: summitId });
      else setSubmitError(form, error);
      if (error instanceof ApiError && error.status < 500) onRefusal();
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Book a guide" />}
      footer={
        <>
          <SubmitErrorNotice control={control} />
          {invalidFieldNames.length > 0 && (
            <Text variant="secondaryMedium" color="danger" align="center">
              Not sent. Check {invalidFieldNames.join(' and ')}.
            </Text>
          )}
          {days && (
            <View style={styles.total}>
              <Text variant="secondary">
                {formatCount(dayCount, 'day')},{' '}
                {paymentMode === 'card' ? 'by card' : 'to your guide'}
              </Text>
              <Text variant="figureMedium">{amount}</Text>
            </View>
          )}
          <Button label="Send request" onPress={submitForm} isLoading={formState.isSubmitting} />
        </>
      }
    >
      <ConnectionRequiredNotice action="send a request" />
      <ListGroup>
        <ListRow
          title={guide.user.displayName}
          subtitle={`${guide.profile.areaName} · ${dayRate} a day`}
          leading={<UserAvatar user={guide.user} size={40} />}
        />
      </ListGroup>
      <Controller
        control={control}
        name="days"
        render={({ field, fieldState }) => (
          <DaysField
            guideId={guide.user.id}
            today={today}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="summit"
        render={({ field, fieldState }) => (
          <SummitPickerField
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="partySize"
        render={({ field, fieldState }) => (
          <Stepper
            label="Party size"
            hint={`The day rate covers the whole party${maxPartySize ? `, of up to ${maxPartySize}` : ''}.`}
            error={fieldState.error?.message}
            min={1}
            max={maxPartySize ?? API_LIMITS.BookingCreate.partySize.maximum}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="Your experience, and the route you have in mind"
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
      />
      <BookingTermsNotice
        paymentMode={paymentMode}
        amount={amount}
        date={days?.date}
        timeZone={timeZone}
      />
      <CardEntryHost />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});

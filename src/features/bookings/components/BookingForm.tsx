import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  Button,
  DateField,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  StackHeader,
  Stepper,
  useDiscardGuard,
} from '@/components/ui';
import { SummitPickerField, useSummit, type Summit } from '@/features/summits';
import { addCalendarDays, getToday } from '@/lib/calendarDate';
import { useNow } from '@/lib/clock';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import { formatMoney } from '@/lib/money';
import { splitInstant } from '@/lib/zonedTime';
import type { CardEntry } from '@/services';

import { describeRefundTerms, getRefundDeadline } from '../refunds';
import type { Booking } from '../types';
import { useBookingRequest } from '../useBookingRequest';
import { CardEntryHost } from './CardEntryHost';

const MAX_MESSAGE_LENGTH = API_LIMITS.BookingCreate.message.maxLength;

const bookingSchema = z.object({
  date: z.string({ message: 'Choose a day.' }),
  summit: z.custom<Summit>(Boolean, 'Choose a summit.'),
  partySize: z.number(),
  message: createTextSchema(MAX_MESSAGE_LENGTH),
});

interface BookingFormProps {
  guide: Schemas['Guide'];
  cardEntry: CardEntry;
  preset: { outingId?: string; summitId?: string; date?: string };
  onRateChange: () => void;
  onSent: (booking: Booking) => void;
}

export function BookingForm(props: BookingFormProps): ReactElement {
  const { guide, cardEntry, preset, onRateChange, onSent } = props;
  const now = useNow();
  const sendRequest = useBookingRequest(cardEntry, guide.profile);
  const form = useForm({
    resolver: standardSchemaResolver(bookingSchema),
    defaultValues: { date: preset.date, partySize: 1, message: '' },
  });
  const { control, formState, getValues, setValue } = form;
  const { allowRemoval } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const { date, summit } = useWatch({ control });
  const timeZone = summit?.timeZone;
  const today = timeZone ? splitInstant(now, timeZone).date : getToday(now);
  const amount = formatMoney(guide.profile.dayRateCents, guide.profile.currency);

  const presetSummit = useSummit(preset.summitId).data;
  useEffect(() => {
    if (presetSummit && !getValues('summit')) setValue('summit', presetSummit);
  }, [presetSummit, getValues, setValue]);

  const submitForm = form.handleSubmit(async ({ summit: { id: summitId }, ...values }) => {
    try {
      const { outingId } = preset;
      const result = await sendRequest({ ...values, summitId, outingId, guideId: guide.user.id });
      if (result.outcome === 'sent') {
        allowRemoval();
        onSent(result.booking);
      } else if (result.outcome === 'rateChanged') {
        const newAmount = formatMoney(result.booking.amountCents, result.booking.currency);
        const message = `The day rate is now ${newAmount}. Send the request again if that suits you.`;
        form.setError('root', { type: 'refusal', message });
        onRateChange();
      }
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Book a guide" />}
      footer={
        <>
          <SubmitErrorNotice control={control} />
          <Button label="Send request" onPress={submitForm} isLoading={formState.isSubmitting} />
        </>
      }
    >
      <ConnectionRequiredNotice action="send a request" />
      <ListGroup>
        <ListRow
          title={guide.user.displayName}
          subtitle={guide.profile.areaName}
          leading={<UserAvatar user={guide.user} size={40} />}
          trailing={amount}
        />
      </ListGroup>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="Day"
            value={field.value ?? null}
            onChange={field.onChange}
            minimumDate={addCalendarDays(today, 1)}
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
        render={({ field }) => (
          <Stepper
            label="Party size"
            hint="The day rate covers the whole party."
            min={1}
            max={API_LIMITS.BookingCreate.partySize.maximum}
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
      <Notice
        tone="accent"
        icon="card"
        title={`We hold ${amount} on your card.`}
        message={[
          'You pay only after the guide accepts.',
          date && timeZone && describeRefundTerms(getRefundDeadline(date, timeZone), timeZone, now),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      <CardEntryHost />
    </FormScreen>
  );
}

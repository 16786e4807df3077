import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { QueryBoundary, SubmitErrorNotice } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  Button,
  FormScreen,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StackHeader,
  SwitchRow,
  Text,
  useDiscardGuard,
} from '@/components/ui';
import {
  getLastDate,
  linkOutingWrite,
  OutingBookingRow,
  useBooking,
  type Booking,
} from '@/features/bookings';
import { useSummit } from '@/features/summits';
import { setSubmitError } from '@/lib/forms';
import { useFreshRecord } from '@/lib/useFreshRecord';
import type { RootScreenProps } from '@/navigation/types';
import {
  isWriteOf,
  useIsOnline,
  useQueuedWrites,
  useWriteQueue,
  type QueuedWrite,
  type QueryView,
} from '@/sync';

import { OutingFormFields } from '../components/OutingFormFields';
import {
  createEmptyValues,
  createOutingSchema,
  MAX_PARTICIPANT_COUNT,
  toFormValues,
  type OutingFormValues,
} from '../outingForm';
import { getFirstDay, getLastDay } from '../schedule';
import type { Outing } from '../types';
import { useOuting } from '../useOutings';
import { useSaveOuting } from '../useSaveOuting';
import { createOutingWrite, updateOutingWrite } from '../writes';

const FIELD_NAMES: Record<string, string> = {
  summit: 'the summit',
  date: 'the date',
  endsOn: 'the last day',
  expectedReturnTime: 'the expected return',
  routeName: 'the route',
  meetingPoint: 'the meeting point',
  maxParticipants: 'the maximum',
  notes: 'the notes',
};

export function OutingEditorScreen({ route }: RootScreenProps<'OutingEditor'>): ReactElement {
  const { outingId, summitId, writeId, bookingId } = route.params ?? {};
  // The write leaves the queue on save, while this screen is still showing.
  const [refusedWrite] = useState(useQueuedWrites(({ id }) => id === writeId)[0]);

  if (refusedWrite && isWriteOf(refusedWrite, createOutingWrite)) {
    const { summit, fields } = refusedWrite.payload;
    return <Editor initialValues={toFormValues(summit, fields)} refusedWrite={refusedWrite} />;
  }
  if (outingId) return <StoredOutingEditor outingId={outingId} refusedWrite={refusedWrite} />;
  if (bookingId) return <BookedOutingEditor bookingId={bookingId} />;
  if (summitId) return <SummitOutingEditor summitId={summitId} />;
  return <Editor initialValues={createEmptyValues(null)} />;
}

function SummitOutingEditor({ summitId }: { summitId: string }): ReactElement {
  const query = useSummit(summitId);
  if (!query.data) return <LoadingEditor title="New outing" query={query} />;
  return <Editor initialValues={createEmptyValues(query.data)} />;
}

function BookedOutingEditor({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const booking = query.data;
  if (!booking) return <LoadingEditor title="New outing" query={query} />;
  const initialValues = {
    ...createEmptyValues(booking.summit),
    date: booking.date,
    endsOn: booking.dayCount > 1 ? getLastDate(booking) : null,
    // The guide takes a seat too.
    maxParticipants: Math.min(booking.partySize + 1, MAX_PARTICIPANT_COUNT),
  };
  return <Editor initialValues={initialValues} booking={booking} />;
}

interface StoredOutingEditorProps {
  outingId: string;
  refusedWrite: QueuedWrite | undefined;
}

function StoredOutingEditor({ outingId, refusedWrite }: StoredOutingEditorProps): ReactElement {
  const query = useOuting(outingId);
  const outing = query.data;
  if (!outing) return <LoadingEditor title="Edit outing" query={query} />;
  const edit =
    refusedWrite && isWriteOf(refusedWrite, updateOutingWrite) ? refusedWrite.payload : undefined;
  const summit = edit?.changes.summitId ? edit.summit : outing.summit;
  return (
    <Editor
      outing={outing}
      initialValues={toFormValues(summit, { ...outing, ...edit?.changes })}
      refusedWrite={refusedWrite}
    />
  );
}

function LoadingEditor(props: { title: string; query: QueryView<unknown> }): ReactElement {
  return (
    <Screen header={<StackHeader title={props.title} isModal />}>
      <QueryBoundary query={props.query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

interface EditorProps {
  initialValues: OutingFormValues;
  outing?: Outing;
  refusedWrite?: QueuedWrite;
  /** The booking to which a new outing is linked. */
  booking?: Booking;
}

function Editor({ initialValues, outing, refusedWrite, booking }: EditorProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const writeQueue = useWriteQueue();
  const [shouldBookGuide, setShouldBookGuide] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(createOutingSchema(() => new Date(), outing)),
    defaultValues: initialValues,
  });
  const stored = useFreshRecord(form, outing, () => initialValues);
  const saveOuting = useSaveOuting(stored, refusedWrite);
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowRemoval } = useDiscardGuard(isDirty);
  const isNew = !stored && !refusedWrite;
  const invalidFieldNames = Object.keys(errors).flatMap((name) => FIELD_NAMES[name] ?? []);

  const submitForm = form.handleSubmit(async (draft) => {
    try {
      const outingId = await saveOuting(draft);
      if (booking) {
        const link = { bookingId: booking.id, outingId, summitName: draft.summit.name };
        await writeQueue.enqueue(linkOutingWrite, link);
      }
      allowRemoval();
      if (!isNew) {
        navigation.goBack();
        return;
      }
      navigation.dispatch(StackActions.replace('Outing', { outingId }));
      if (shouldBookGuide && isOnline) {
        const schedule = { ...draft.fields, summit: draft.summit };
        navigation.navigate('Guides', {
          outingId,
          summitId: draft.summit.id,
          date: getFirstDay(schedule),
          lastDate: getLastDay(schedule),
        });
      }
    } catch (error) {
      const { startAt, summitId } = error instanceof ApiError ? error.fields : {};
      if (startAt) form.setError('date', { message: startAt });
      else if (summitId) form.setError('summit', { message: summitId });
      else setSubmitError(form, error);
    }
  });

  const footer = (
    <>
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      {invalidFieldNames.length > 0 && (
        <Text variant="secondaryMedium" color="danger" align="center">
          Not saved. Check {invalidFieldNames.join(' and ')}.
        </Text>
      )}
      <Button label="Save outing" onPress={submitForm} isLoading={isSubmitting} />
    </>
  );
  return (
    <FormScreen
      header={<StackHeader title={stored ? 'Edit outing' : 'New outing'} isModal />}
      footer={footer}
    >
      {refusedWrite?.failure && (
        <Notice tone="danger" title="Not saved" message={refusedWrite.failure.message} />
      )}
      {booking?.guide && (
        <ListGroup>
          <ListRow
            title={booking.guide.displayName}
            subtitle="Your guide is invited when you save"
            leading={<UserAvatar user={booking.guide} size={40} />}
          />
        </ListGroup>
      )}
      <OutingFormFields
        form={form}
        participantCount={stored?.participantCount ?? 1}
        hasGuide={Boolean(booking ?? outing?.guideId)}
      />
      {outing && <OutingBookingRow outing={outing} />}
      {isNew && !booking && (
        <ListGroup>
          <SwitchRow
            title="Book a guide"
            subtitle={isOnline ? 'Choose one after saving' : 'Needs a connection'}
            leading={<IconTile icon="ribbon-outline" tone="accent" />}
            value={shouldBookGuide && isOnline}
            onChange={setShouldBookGuide}
            disabled={!isOnline}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

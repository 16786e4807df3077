import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  FormTextField,
  Notice,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { SummitPickerField } from '@/features/summits';
import { setSubmitError } from '@/lib/forms';
import { createId } from '@/lib/id';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { useIsOnline, useWriteQueue, type QueuedWrite } from '@/sync';

import {
  composerSchema,
  deleteDraftPhotos,
  storeDraftPhotos,
  type ComposerValues,
} from '../composerForm';
import { FEED_LIMITS, type PostDraft } from '../types';
import { createPostWrite } from '../writes';
import { OutingField, toDraftOuting } from './OutingField';
import { PhotosField } from './PhotosField';

export const COMPOSER_HEADER = <StackHeader title="Share a climb" isModal />;

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ComposerFormProps {
  initialValues?: Partial<ComposerValues>;
  /** The refused draft that the form replaces. */
  refusedWrite?: QueuedWrite<PostDraft>;
}

export function ComposerForm({ initialValues, refusedWrite }: ComposerFormProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Composer'>['navigation']>();
  const services = useServices();
  const queue = useWriteQueue();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: standardSchemaResolver(composerSchema),
    defaultValues: { photos: [], caption: '', summit: null, outing: null, ...initialValues },
  });
  const { control, formState } = form;
  const outing = useWatch({ control, name: 'outing' });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  /** Deletes the stored files that the queued draft does not own. */
  async function queueDraft(draft: PostDraft): Promise<void> {
    if (refusedWrite) {
      await queue.revise(refusedWrite.id, draft);
      await deleteDraftPhotos(services, refusedWrite.payload.photos, draft.photos);
      return;
    }
    try {
      await queue.enqueue(createPostWrite, draft);
    } catch (error) {
      await deleteDraftPhotos(services, draft.photos, []);
      throw error;
    }
  }

  const saveDraft = form.handleSubmit(async (values) => {
    const previousPhotos = refusedWrite?.payload.photos ?? [];
    try {
      const photos = await storeDraftPhotos(services, user.id, values.photos, previousPhotos);
      await queueDraft({ ...values, id: refusedWrite?.payload.id ?? createId(), photos });
    } catch (error) {
      setSubmitError(form, error);
      return;
    }
    allowRemoval();
    navigation.popTo('Tabs', { screen: 'Feed' });
  });

  return (
    <FormScreen
      header={COMPOSER_HEADER}
      footer={
        <>
          <SubmitErrorNotice control={control} onRetry={saveDraft} />
          <Button label="Post" isLoading={formState.isSubmitting} onPress={saveDraft} />
        </>
      }
    >
      {refusedWrite?.failure && <Notice tone="danger" message={refusedWrite.failure.message} />}
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Offline · your post waits on this phone until you’re back online"
        />
      )}
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotosField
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
            value={field.value}
            error={fieldState.error?.message}
            onChange={(summit) => {
              if (summit.id !== field.value?.id) form.setValue('outing', null, SET_OPTIONS);
              field.onChange(summit);
            }}
          />
        )}
      />
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="How were the route and the conditions?"
        multiline
        characterLimit={FEED_LIMITS.captionLength}
      />
      <OutingField
        value={outing}
        onClear={() => form.setValue('outing', null, SET_OPTIONS)}
        onSelect={(selectedOuting) => {
          form.setValue('outing', toDraftOuting(selectedOuting), SET_OPTIONS);
          form.setValue('summit', selectedOuting.summit, SET_OPTIONS);
        }}
      />
    </FormScreen>
  );
}

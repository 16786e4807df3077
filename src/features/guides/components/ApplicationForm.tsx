import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  Notice,
  PickerField,
  StackHeader,
  Text,
  useDiscardGuard,
} from '@/components/ui';
import { setSubmitError } from '@/lib/forms';

import { refreshGuides, submitApplication } from '../api';
import {
  EMPTY_PROFILE_VALUES,
  getProfileValues,
  profileSchema,
  type ProfileValues,
} from '../profileForm';
import { useCertificatePicker } from '../useCertificatePicker';
import { ProfileFields } from './ProfileFields';

interface ApplicationFormProps {
  /** Fills the form in for a second application. */
  rejectedApplication: Schemas['GuideApplication'] | undefined;
}

export function ApplicationForm({ rejectedApplication }: ApplicationFormProps): ReactElement {
  const queryClient = useQueryClient();
  const picker = useCertificatePicker(rejectedApplication?.certificate);
  const form = useForm<ProfileValues, unknown, Schemas['GuideProfile']>({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: rejectedApplication
      ? getProfileValues(rejectedApplication.profile)
      : EMPTY_PROFILE_VALUES,
  });
  useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  async function submitForm(): Promise<void> {
    const { certificate } = picker;
    if (!certificate) picker.setError('Add your guide certificate.');
    await form.handleSubmit(async (profile) => {
      if (!certificate) return;
      try {
        refreshGuides(
          queryClient,
          await submitApplication({ profile, certificateId: certificate.id }),
        );
      } catch (error) {
        setSubmitError(form, error);
      }
    })();
  }

  return (
    <FormScreen
      header={<StackHeader title="Apply as a guide" />}
      footer={
        <>
          <ConnectionRequiredNotice action="apply" />
          <SubmitErrorNotice control={form.control} />
          <Button
            label={rejectedApplication ? 'Apply again' : 'Send application'}
            onPress={submitForm}
            disabled={picker.isUploading}
            isLoading={form.formState.isSubmitting}
          />
        </>
      }
    >
      {rejectedApplication ? (
        <Notice
          tone="danger"
          title={
            rejectedApplication.status === 'revoked'
              ? 'Your verification was withdrawn, and your open bookings were cancelled.'
              : 'Your application was rejected.'
          }
          message={rejectedApplication.rejectionReason}
        />
      ) : (
        <Text color="textSecondary">
          Once a moderator has checked your certificate, climbers can find you on the map and book
          you.
        </Text>
      )}
      <PickerField
        label="Certificate"
        icon="document-attach-outline"
        value={picker.isUploading ? 'Uploading…' : picker.certificate?.name}
        placeholder="Choose a PDF or an image"
        hint="Only you and moderators see it."
        error={picker.error}
        disabled={picker.isUploading}
        onPress={picker.pickCertificate}
      />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

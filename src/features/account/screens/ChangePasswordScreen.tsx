import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, Notice, showToast, StackHeader } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { changePassword } from '../api';
import { currentPasswordSchema, NEW_PASSWORD_HINT, newPasswordSchema } from '../fieldSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../inputProps';
import { useOutcomeRecovery } from '../useOutcomeRecovery';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const sendWithRecovery = useOutcomeRecovery();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async (change) => {
    const send = (): Promise<void> => changePassword(change);
    try {
      await sendWithRecovery({
        send,
        recover: send,
        unknownMessage: 'We can’t tell whether your password was changed. Retry to finish.',
      });
      showToast({ message: 'Password changed' });
      navigation.goBack();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Change password" />}
      footer={
        <Button
          label="Change password"
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <ConnectionRequiredNotice action="change your password" />
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <Notice tone="neutral" message="You stay signed in here. Your other phones are signed out." />
    </FormScreen>
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, showToast, StackHeader, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { cacheCurrentUser, confirmEmailVerification, requestVerificationCode } from '../api';
import { FormIntro } from '../components/FormIntro';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { codeSchema } from '../fieldSchemas';
import { CODE_INPUT_PROPS } from '../inputProps';
import { useCurrentUser } from '../useCurrentUser';

const verificationSchema = z.object({ code: codeSchema });

export function VerifyEmailScreen({ navigation }: RootScreenProps<'VerifyEmail'>): ReactElement {
  const { email } = useCurrentUser();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: standardSchemaResolver(verificationSchema),
    defaultValues: { code: '' },
  });

  const submitForm = form.handleSubmit(async (verification) => {
    try {
      cacheCurrentUser(queryClient, await confirmEmailVerification(verification));
      showToast({ message: 'Email verified' });
      navigation.goBack();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button label="Verify" onPress={submitForm} isLoading={form.formState.isSubmitting} />
      }
    >
      <FormIntro icon="mail-unread-outline" title="Verify your email">
        Enter the code that we sent to <Text variant="bodyMedium">{email}</Text>. It works for 24
        hours.
      </FormIntro>
      <ConnectionRequiredNotice action="verify your email" />
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField control={form.control} name="code" label="Code" {...CODE_INPUT_PROPS} />
      <ResendCodeButton
        requestCode={requestVerificationCode}
        onSent={() => form.resetField('code')}
      />
      <Button
        label="Wrong address? Change it"
        variant="text"
        size="medium"
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </FormScreen>
  );
}

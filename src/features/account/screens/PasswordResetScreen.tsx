import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, StackHeader } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { requestResetCode } from '../api';
import { FormIntro } from '../components/FormIntro';
import { emailSchema } from '../fieldSchemas';
import { EMAIL_INPUT_PROPS } from '../inputProps';

const requestSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordReset'>): ReactElement {
  const form = useForm({
    resolver: standardSchemaResolver(requestSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await requestResetCode(email);
      navigation.navigate('NewPassword', { email });
    } catch (error) {
      setSubmitError(form, error);
    }
  });
  // Validates the address, and leaves the code that was mailed earlier valid.
  const skipRequest = form.handleSubmit(({ email }) => {
    navigation.navigate('NewPassword', { email });
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label="Email me a code"
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <FormIntro icon="key-outline" title="Reset your password">
        Enter the email you signed up with, and we’ll send you a code.
      </FormIntro>
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
        {...EMAIL_INPUT_PROPS}
      />
      <Button label="I already have a code" variant="text" size="medium" onPress={skipRequest} />
    </FormScreen>
  );
}

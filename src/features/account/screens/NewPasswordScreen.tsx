import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { showErrorToast, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  FormTextField,
  IconTile,
  showToast,
  StackHeader,
  Text,
} from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { confirmPasswordReset, requestResetCode } from '../api';
import { NEW_PASSWORD_HINT, newPasswordSchema } from '../fieldSchemas';
import { NEW_PASSWORD_INPUT_PROPS } from '../inputProps';
import { useSessionManager } from '../sessionContext';

const confirmationSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{8}$/, 'Enter the 8 digits from the email.')),
  password: newPasswordSchema,
});

export function NewPasswordScreen({ route }: RootScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const sessionManager = useSessionManager();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(confirmationSchema),
    defaultValues: { code: '', password: '' },
  });

  const submitForm = form.handleSubmit(async (confirmation) => {
    try {
      await sessionManager.startSession(await confirmPasswordReset({ email, ...confirmation }));
      showToast({ message: 'Password changed' });
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await requestResetCode(email);
      form.resetField('code');
      showToast({ message: 'A new code is on its way' });
    } catch (error) {
      showErrorToast(error);
    }
    setIsResending(false);
  }

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label="Change password"
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <IconTile icon="mail-unread-outline" size={52} />
      <Text variant="heading" role="heading">
        Check your email
      </Text>
      <Text color="textSecondary">
        If <Text variant="bodyMedium">{email}</Text> has an account, a code is on its way. It works
        for 30 minutes.
      </Text>
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="8 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        hint={`${NEW_PASSWORD_HINT} Your other devices will be signed out.`}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <Button
        label="Send a new code"
        variant="text"
        size="medium"
        isLoading={isResending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}

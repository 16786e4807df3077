import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, showToast, StackHeader, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { confirmPasswordReset, logIn, requestResetCode } from '../api';
import { FormIntro } from '../components/FormIntro';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { codeSchema, NEW_PASSWORD_HINT, newPasswordSchema } from '../fieldSchemas';
import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../inputProps';
import { useSessionManager } from '../sessionContext';
import { useOutcomeRecovery } from '../useOutcomeRecovery';

const confirmationSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function NewPasswordScreen({ route }: RootScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const sessionManager = useSessionManager();
  const sendWithRecovery = useOutcomeRecovery();
  const form = useForm({
    resolver: standardSchemaResolver(confirmationSchema),
    defaultValues: { code: '', password: '' },
  });

  const submitForm = form.handleSubmit(async (confirmation) => {
    try {
      const session = await sendWithRecovery({
        send: () => confirmPasswordReset({ email, ...confirmation }),
        recover: () => logIn({ email, password: confirmation.password }),
        unknownMessage: 'We can’t tell whether your password was changed. Retry to finish.',
      });
      await sessionManager.startSession(session);
      showToast({ message: 'Password changed' });
    } catch (error) {
      setSubmitError(form, error);
    }
  });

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
      <FormIntro icon="mail-unread-outline" title="Check your email">
        If <Text variant="bodyMedium">{email}</Text> has an account, a code is on its way. It works
        for 30 minutes.
      </FormIntro>
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField control={form.control} name="code" label="Code" {...CODE_INPUT_PROPS} />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        hint={`${NEW_PASSWORD_HINT} Your other devices will be signed out.`}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <ResendCodeButton
        requestCode={() => requestResetCode(email)}
        onSent={() => form.resetField('code')}
      />
    </FormScreen>
  );
}

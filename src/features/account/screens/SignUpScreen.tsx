import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, StackHeader, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';

import { logIn, signUp } from '../api';
import { LegalLinks } from '../components/LegalLinks';
import { LevelField } from '../components/LevelField';
import {
  displayNameSchema,
  emailSchema,
  levelSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../fieldSchemas';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../inputProps';
import { useSessionManager } from '../sessionContext';
import { useOutcomeRecovery } from '../useOutcomeRecovery';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  level: levelSchema,
});

export function SignUpScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const sendWithRecovery = useOutcomeRecovery();
  const form = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  const submitForm = form.handleSubmit(async (account) => {
    try {
      const session = await sendWithRecovery({
        send: () => signUp(account),
        recover: () => logIn({ email: account.email, password: account.password }),
        unknownMessage: 'We can’t tell whether your account was created. Retry to finish.',
      });
      await sessionManager.startSession(session);
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          <Text variant="secondary" align="center">
            By creating an account you accept the terms of use.
          </Text>
          <Button
            label="Create account"
            onPress={submitForm}
            isLoading={form.formState.isSubmitting}
          />
        </>
      }
    >
      <Text variant="heading" role="heading">
        Join Firnline
      </Text>
      <Text color="textSecondary">Free, for first hikes and north faces alike.</Text>
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Other climbers see this."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={form.control} name="email" label="Email" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <Controller
        control={form.control}
        name="level"
        render={({ field, fieldState }) => (
          <LevelField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <LegalLinks pages={['terms', 'privacy', 'contact']} />
    </FormScreen>
  );
}

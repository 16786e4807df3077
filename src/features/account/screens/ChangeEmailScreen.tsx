import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, StackHeader, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';

import { cacheCurrentUser, changeEmail } from '../api';
import { currentPasswordSchema, emailSchema } from '../fieldSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from '../inputProps';
import { useCurrentUser } from '../useCurrentUser';
import { useOutcomeRecovery } from '../useOutcomeRecovery';

const emailChangeSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function ChangeEmailScreen({ navigation }: RootScreenProps<'ChangeEmail'>): ReactElement {
  const { email } = useCurrentUser();
  const queryClient = useQueryClient();
  const sendWithRecovery = useOutcomeRecovery();
  const form = useForm({
    resolver: standardSchemaResolver(emailChangeSchema),
    defaultValues: { email, password: '' },
  });

  const submitForm = form.handleSubmit(async (change) => {
    const send = (): Promise<Schemas['User']> => changeEmail(change);
    try {
      const user = await sendWithRecovery({
        send,
        recover: send,
        unknownMessage: 'We can’t tell whether your address was changed. Retry to finish.',
      });
      cacheCurrentUser(queryClient, user);
      if (user.needsEmailVerification) navigation.replace('VerifyEmail');
      else navigation.goBack();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Change email" />}
      footer={
        <Button label="Change email" onPress={submitForm} isLoading={form.formState.isSubmitting} />
      }
    >
      <ConnectionRequiredNotice action="change your email" />
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
      <Text color="textSecondary">
        You’ll sign in with the new address. We’ll send it a code to verify it. Until then, we can’t
        email you about your outings.
      </Text>
      <FormTextField control={form.control} name="email" label="Email" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint="To confirm that it’s you."
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
    </FormScreen>
  );
}

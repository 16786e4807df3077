import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { SubmitErrorNotice } from '@/components/query';
import { SummitArtwork } from '@/components/shared';
import { Button, FormScreen, FormTextField, Notice, StackHeader, Text } from '@/components/ui';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/sync';
import { radius } from '@/theme';

import { redeemInvitation } from '../api';
import { cacheOuting } from '../cache';
import { extractInvitationCode, formatInvitationCode } from '../invitation';

const invitationSchema = z.object({
  code: z
    .string()
    .transform(extractInvitationCode)
    .pipe(
      createTextSchema(
        API_LIMITS.InvitationRedemption.code.maxLength,
        'Enter the code from your invitation.',
      ),
    ),
});

/** A link only fills in the code: the request goes out when the user sends it. */
export function InvitationScreen({
  navigation,
  route,
}: RootScreenProps<'Invitation'>): ReactElement {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const linkedCode = route.params?.code;
  const form = useForm({
    resolver: standardSchemaResolver(invitationSchema),
    values: { code: linkedCode ? formatInvitationCode(linkedCode) : '' },
  });

  const submitForm = form.handleSubmit(async ({ code }) => {
    try {
      const outing = await redeemInvitation(code);
      cacheOuting(queryClient, outing);
      navigation.replace('Outing', { outingId: outing.id });
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={<StackHeader title="Invitation" />}
      footer={
        <Button
          label="Ask to join"
          onPress={submitForm}
          disabled={!isOnline}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <SummitArtwork id="invitation" difficulty="AD" height={132} radius={radius.card} />
      <Text variant="subheading" role="heading">
        {linkedCode ? 'You’re invited' : 'Got a code?'}
      </Text>
      <Text color="textSecondary">
        The organizer sees your name and level, and decides on your request.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Invitation code"
        hint="You can also paste the whole invitation."
        isFigure
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Checking a code needs a connection."
        />
      )}
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}

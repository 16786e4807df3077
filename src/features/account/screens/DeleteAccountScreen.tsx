import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { NetworkError, UnknownOutcomeError } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import { ConnectionRequiredNotice, showErrorToast, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  FormScreen,
  FormTextField,
  IconTile,
  ListGroup,
  ListRow,
  StackHeader,
  Text,
  useConfirm,
  type IconName,
} from '@/components/ui';
import { usePaymentMode } from '@/features/bookings';
import { useExportInventory } from '@/features/spreadsheets';
import { setSubmitError } from '@/lib/forms';

import { deleteAccount, fetchCurrentUser } from '../api';
import { currentPasswordSchema } from '../fieldSchemas';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../inputProps';
import { useSessionManager } from '../sessionContext';
import { useCurrentUser } from '../useCurrentUser';

const deletionSchema = z.object({ password: currentPasswordSchema });

const CONSEQUENCES: { icon: IconName; title: string; subtitle: string; cardSubtitle?: string }[] = [
  {
    icon: 'eye-off-outline',
    title: 'You disappear at once',
    subtitle: 'Your profile, posts and comments are hidden, and every phone is signed out.',
  },
  {
    icon: 'calendar-outline',
    title: 'Your plans are cancelled',
    subtitle: 'Partners on outings you organize are told, and your places on others are freed.',
  },
  {
    icon: 'ticket-outline',
    title: 'Open bookings are cancelled',
    subtitle: 'Your guides and clients are told.',
    cardSubtitle: `A day you paid for is refunded if it starts in ${API_LIMITS.refundNoticeHours} hours or more.`,
  },
  {
    icon: 'trash-outline',
    title: 'Everything is erased within 30 days',
    subtitle: 'Gear, checklists, messages and photos. It can’t be undone.',
  },
];

/**
 * Returns the error to show for a failed deletion. After a lost response it asks for the account,
 * and if that is deleted, the 401 makes SessionManager erase its data.
 */
async function explainFailure(error: unknown): Promise<unknown> {
  if (!(error instanceof UnknownOutcomeError)) return error;
  try {
    await fetchCurrentUser();
    return new NetworkError();
  } catch {
    return new UnknownOutcomeError(
      'We can’t tell whether your account was deleted. If it was, this phone signs out and erases its data once it’s connected.',
    );
  }
}

export function DeleteAccountScreen(): ReactElement {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const isPaidByCard = usePaymentMode().data === 'card';
  const exportInventory = useExportInventory();
  const form = useForm({
    resolver: standardSchemaResolver(deletionSchema),
    defaultValues: { password: '' },
  });

  const submitForm = form.handleSubmit(async (deletion) => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${user.email} will be closed for good.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteAccount(deletion);
    } catch (error) {
      setSubmitError(form, await explainFailure(error));
      return;
    }
    await sessionManager.eraseUser(user.id, { isAccountDeleted: true }).catch(showErrorToast);
  });

  return (
    <FormScreen
      header={<StackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <Text variant="heading" role="heading">
        Before you go
      </Text>
      <ListGroup>
        {CONSEQUENCES.map(({ icon, title, subtitle, cardSubtitle = subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone="danger" />}
            title={title}
            subtitle={isPaidByCard ? cardSubtitle : subtitle}
          />
        ))}
      </ListGroup>
      <Button
        label="Export my gear first"
        variant="secondary"
        size="medium"
        icon="download-outline"
        onPress={exportInventory}
      />
      <ConnectionRequiredNotice action="delete your account" />
      <SubmitErrorNotice control={form.control} onRetry={submitForm} />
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

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { showErrorToast } from '@/components/query';
import { showToast, useConfirm, type ConfirmOptions } from '@/components/ui';
import { getIsOnline } from '@/sync';

interface ModerationAction {
  confirmation: ConfirmOptions;
  send: () => Promise<unknown>;
  successMessage: string;
}

interface ModerationActionRunner {
  runAction: (action: ModerationAction) => Promise<void>;
  isRunning: boolean;
}

/** Confirms and sends a moderator's decision. It is never queued, since it could be stale by then. */
export function useModerationAction(): ModerationActionRunner {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const mutation = useMutation({
    mutationFn: (action: ModerationAction) => action.send(),
    onSuccess: async (_result, action) => {
      await queryClient.invalidateQueries();
      showToast({ message: action.successMessage });
    },
    onError: (error) => {
      showErrorToast(error);
      if (error instanceof ApiError) void queryClient.invalidateQueries();
    },
  });

  async function runAction(action: ModerationAction): Promise<void> {
    if (!getIsOnline()) showToast({ message: 'You need a connection to moderate.' });
    else if (await confirm(action.confirmation)) mutation.mutate(action);
  }

  return { runAction, isRunning: mutation.isPending };
}

import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/ui';

/** Reports a failed action that has no form to show its error in. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export function requestResetCode(email: string): Promise<void> {
  return apiClient.post('/auth/password-reset', { body: { email } });
}

export function confirmPasswordReset(
  body: Schemas['PasswordResetConfirmation'],
): Promise<Schemas['Session']> {
  return apiClient.post('/auth/password-reset/confirm', { body });
}

import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { keepOffline, updateCachedData } from '@/sync';

export const currentUserQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => apiClient.get('/me', { signal }),
  ...keepOffline('always'),
});

export function cacheCurrentUser(queryClient: QueryClient, user: Schemas['User']): void {
  updateCachedData(queryClient, currentUserQuery, () => user);
}

export function fetchCurrentUser(): Promise<Schemas['User']> {
  return apiClient.get('/me');
}

export function signUp(body: Schemas['SignUpRequest']): Promise<Schemas['Session']> {
  return apiClient.post('/auth/signup', { body });
}

export function logIn(body: Schemas['LogInRequest']): Promise<Schemas['Session']> {
  return apiClient.post('/auth/login', { body });
}

export function logOut(): Promise<void> {
  return apiClient.post('/auth/logout');
}

export function changePassword(body: Schemas['PasswordChange']): Promise<void> {
  return apiClient.put('/me/password', { body });
}

export function changeEmail(body: Schemas['EmailChange']): Promise<Schemas['User']> {
  return apiClient.put('/me/email', { body });
}

export function requestVerificationCode(): Promise<void> {
  return apiClient.post('/me/email-verification');
}

export function confirmEmailVerification(
  body: Schemas['EmailVerification'],
): Promise<Schemas['User']> {
  return apiClient.post('/me/email-verification/confirm', { body });
}

export function deleteAccount(body: Schemas['AccountDeletion']): Promise<void> {
  return apiClient.delete('/me', { body });
}

export function requestResetCode(email: string): Promise<void> {
  return apiClient.post('/auth/password-reset', { body: { email } });
}

export function confirmPasswordReset(
  body: Schemas['PasswordResetConfirmation'],
): Promise<Schemas['Session']> {
  return apiClient.post('/auth/password-reset/confirm', { body });
}

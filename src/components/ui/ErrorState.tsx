import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message?: string;
  onRetry?: () => unknown;
  isRetrying?: boolean;
  isOffline?: boolean;
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

const OFFLINE_TEXT = {
  title: 'You’re offline',
  message: 'This will load once you have a connection.',
};
const FAILURE_TEXT = { title: 'This didn’t load', message: 'Try again in a moment.' };

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline = false,
  ...layoutProps
}: ErrorStateProps): ReactElement {
  const defaultText = isOffline ? OFFLINE_TEXT : FAILURE_TEXT;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconTone={isOffline ? 'neutral' : 'danger'}
      title={title ?? defaultText.title}
      message={message ?? defaultText.message}
      actions={
        onRetry && (
          <Button label="Retry" variant="secondary" isLoading={isRetrying} onPress={onRetry} />
        )
      }
      {...layoutProps}
    />
  );
}

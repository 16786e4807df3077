import { useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { Button, showToast } from '@/components/ui';

interface ResendCodeButtonProps {
  requestCode: () => Promise<void>;
  onSent: () => void;
}

export function ResendCodeButton({ requestCode, onSent }: ResendCodeButtonProps): ReactElement {
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestCode();
      onSent();
      showToast({ message: 'A new code is on its way' });
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return (
    <Button
      label="Send a new code"
      variant="text"
      size="medium"
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

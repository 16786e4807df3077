import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm, type ConfirmOptions } from './confirm';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks for confirmation before the screen is removed while `isDirty` is set.
 * Call the returned `allowRemoval` after a save, before navigating away.
 * `confirmRemoval` replaces the question, for a screen on which it would be untrue.
 */
export function useDiscardGuard(
  isDirty: boolean,
  confirmRemoval?: () => Promise<boolean>,
): { allowRemoval: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void (confirmRemoval?.() ?? confirm(DISCARD_CONFIRMATION)).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);
  return { allowRemoval };
}

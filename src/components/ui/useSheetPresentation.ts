import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

/** The latest dismissal. A sheet presented over one that is leaving would leave with it. */
let pendingDismissal: Promise<unknown> = Promise.resolve();

interface SheetPresentation {
  sheetRef: RefObject<TrueSheet | null>;
  /** Records that the sheet has left the screen, so that it is not dismissed twice. */
  markDismissed: () => void;
}

/** Presents the sheet on mount, and once `isClosing` is set dismisses it and calls `onDismissed`. */
export function useSheetPresentation(
  isClosing: boolean,
  onDismissed: () => void,
): SheetPresentation {
  const sheetRef = useRef<TrueSheet>(null);
  const isPresented = useRef(false);
  const notifyDismissed = useEffectEvent(onDismissed);

  useEffect(() => {
    let isCancelled = false;

    async function presentSheet(): Promise<void> {
      // Yields first, so that a sheet closed by the same render has started its dismissal.
      await Promise.resolve();
      await pendingDismissal;
      if (isCancelled) return;
      isPresented.current = true;
      await sheetRef.current?.present();
    }

    async function dismissSheet(): Promise<void> {
      if (isPresented.current) {
        // A rejection means that the native view is already gone.
        pendingDismissal = Promise.allSettled([sheetRef.current?.dismiss()]);
        await pendingDismissal;
      }
      if (!isCancelled) notifyDismissed();
    }

    void (isClosing ? dismissSheet() : presentSheet());
    return (): void => {
      isCancelled = true;
    };
  }, [isClosing]);

  function markDismissed(): void {
    isPresented.current = false;
  }

  return { sheetRef, markDismissed };
}

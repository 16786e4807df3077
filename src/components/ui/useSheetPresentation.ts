import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';

import { dismissToast } from './toast';

/** Dismissals in progress. A sheet presented over one that is leaving would leave with it. */
const pendingDismissals = new Set<Promise<unknown>>();

async function dismissSheet(sheet: TrueSheet | null): Promise<void> {
  // A rejection means that the native view is already gone.
  const dismissal = Promise.allSettled([sheet?.dismiss()]);
  pendingDismissals.add(dismissal);
  await dismissal;
  pendingDismissals.delete(dismissal);
}

interface SheetPresentation {
  sheetRef: RefObject<TrueSheet | null>;
  /** Records that the sheet has left the screen, so that it is not dismissed twice. */
  markDismissed: () => void;
}

/** Presents the sheet on mount. Once `isClosing` is set, dismisses it and calls `onDismissed`. */
export function useSheetPresentation(
  isClosing: boolean,
  onDismissed: () => void,
): SheetPresentation {
  const sheetRef = useRef<TrueSheet>(null);
  const isPresented = useRef(false);
  const notifyDismissed = useEffectEvent(onDismissed);

  // A layout effect, so that the dismissal starts before a sheet opened by the same render presents.
  useLayoutEffect(() => {
    if (!isClosing) return;
    void dismissSheet(isPresented.current ? sheetRef.current : null).then(() => {
      notifyDismissed();
    });
  }, [isClosing]);

  useEffect(() => {
    if (isClosing) return undefined;
    let isCancelled = false;

    async function presentSheet(): Promise<void> {
      if (pendingDismissals.size > 0) await Promise.all(pendingDismissals);
      if (isCancelled) return;
      isPresented.current = true;
      // A toast is drawn above sheets, and would cover this one's controls.
      dismissToast();
      await sheetRef.current?.present();
    }

    void presentSheet();
    return (): void => {
      isCancelled = true;
    };
  }, [isClosing]);

  function markDismissed(): void {
    isPresented.current = false;
  }

  return { sheetRef, markDismissed };
}

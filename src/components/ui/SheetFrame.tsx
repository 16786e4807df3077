import { useState, type ReactElement } from 'react';

import { PresentedSheet, type SheetFrameProps } from './PresentedSheet';

/**
 * Mounts a sheet while it is open or closing. A closing sheet keeps the props of its last open
 * render, so that its owner can clear the content and `isOpen` together.
 */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const [openProps, setOpenProps] = useState<SheetFrameProps | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const [presentationIndex, setPresentationIndex] = useState(0);

  if (props.isOpen && !isClosing && openProps !== props) setOpenProps(props);
  if (!props.isOpen && !isClosing && openProps) setIsClosing(true);

  function handleDismissed(): void {
    setOpenProps(null);
    setIsClosing(false);
    setPresentationIndex(presentationIndex + 1);
    props.onDidClose?.();
  }

  if (!openProps) return null;
  return (
    <PresentedSheet
      key={presentationIndex}
      {...openProps}
      isClosing={isClosing}
      onDismissed={handleDismissed}
    />
  );
}

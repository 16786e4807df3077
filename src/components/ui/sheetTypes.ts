import type { ReactNode } from 'react';

export interface BaseSheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. It must clear `isOpen`. */
  onClose: () => void;
  /** Called after the sheet has left the screen, whatever closed it. */
  onDidClose?: () => void;
  title: string;
  subtitle?: string;
  /** Fixed content under the title, such as a search field. */
  header?: ReactNode;
  /** The content of the action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before the user closes the sheet. */
  isDirty?: boolean;
  /** `auto` fits the content; `large` has a fixed height, for content that changes size. */
  size?: 'auto' | 'large';
}

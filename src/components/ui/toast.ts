import { create } from 'zustand';

interface Toast {
  message: string;
  actionLabel?: string;
  onAction?: () => unknown;
  /** Defaults to 5 s with an action and 3.5 s without. */
  durationMs?: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

import { create } from 'zustand';

/** The one photo that is being uploaded, with its sent fraction. */
export const useUploadProgress = create<{ messageId?: string; fraction: number }>(() => ({
  fraction: 0,
}));

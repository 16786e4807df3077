import type { Sharing } from '@/services';

import { showDialog } from './dialog';
import { downloadBlob } from './download';

/** Shows shared text in a dialog named "Share", and downloads a shared file. */
export const sharing: Sharing = {
  async shareText(text) {
    const textArea = document.createElement('textarea');
    Object.assign(textArea, { value: text, readOnly: true, rows: 12, ariaLabel: 'Shared text' });
    await showDialog('Share', textArea);
  },
  async shareTextFile({ name, mimeType, content }) {
    downloadBlob(new Blob([content], { type: mimeType }), name);
  },
};

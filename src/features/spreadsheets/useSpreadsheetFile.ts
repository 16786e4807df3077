import { useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import {
  FILE_TOO_LARGE_ERROR,
  MAX_FILE_BYTES,
  parseGearCsv,
  type GearCsvOptions,
  type GearCsvResult,
} from './csv';
import { useServices } from '@/services';

/** Android reports a CSV file under any of these, depending on the app that saved it. */
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export interface SpreadsheetFile {
  name: string;
  result: GearCsvResult;
  options: GearCsvOptions;
  addOptions: (options: GearCsvOptions) => void;
}

interface PickedFile {
  name: string;
  /** Absent for a file that is too large to read. */
  bytes?: Uint8Array;
  options: GearCsvOptions;
}

/** Holds the picked file, parsed with the answers given so far. */
export function useSpreadsheetFile(): { file?: SpreadsheetFile; pickFile: () => Promise<void> } {
  const { files } = useServices();
  const [pickedFile, setPickedFile] = useState<PickedFile>();

  async function pickFile(): Promise<void> {
    try {
      const document = await files.pickDocument(MIME_TYPES);
      if (!document) return;
      const bytes =
        document.size > MAX_FILE_BYTES ? undefined : await files.readBytes(document.uri);
      setPickedFile({ name: document.name, bytes, options: {} });
    } catch {
      showToast({
        message: 'That file couldn’t be opened. Download it to this phone and try again.',
      });
    }
  }

  const file = useMemo((): SpreadsheetFile | undefined => {
    if (!pickedFile) return undefined;
    const { name, bytes, options } = pickedFile;
    return {
      name,
      options,
      result: bytes ? parseGearCsv(bytes, options) : { error: FILE_TOO_LARGE_ERROR },
      addOptions: (answers) => {
        setPickedFile({ ...pickedFile, options: { ...options, ...answers } });
      },
    };
  }, [pickedFile]);

  return { file, pickFile };
}

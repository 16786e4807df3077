import { useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createId } from '@/lib/id';
import { useServices } from '@/services';

import {
  FILE_TOO_LARGE_ERROR,
  MAX_FILE_BYTES,
  parseGearTable,
  readFileTables,
  readTextTables,
  type GearSheetResult,
  type ImportAnswers,
  type TablesResult,
} from './reader';

/** Android reports a CSV file under several of these, depending on the app that saved it. */
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'text/markdown',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

/** A picked file or a pasted text, parsed with the answers given so far. */
export interface ImportSource {
  /** Changes with the file and with the sheet. */
  id: string;
  /** Undefined for a pasted text. */
  fileName?: string;
  /** Empty unless the file is a workbook with several sheets. */
  sheetNames: string[];
  sheetIndex: number;
  selectSheet: (sheetIndex: number) => void;
  result: GearSheetResult;
  answers: ImportAnswers;
  addAnswers: (answers: ImportAnswers) => void;
}

interface ImportSourceState {
  source?: ImportSource;
  isReading: boolean;
  pickFile: () => Promise<void>;
  readText: (text: string) => void;
  clearSource: () => void;
}

interface Input {
  id: string;
  fileName?: string;
  content: TablesResult;
  sheetIndex: number;
  answers: ImportAnswers;
}

export function useImportSource(): ImportSourceState {
  const { files } = useServices();
  const today = useToday();
  const [input, setInput] = useState<Input>();
  const [isReading, setIsReading] = useState(false);

  function openContent(content: TablesResult, fileName?: string): void {
    setInput({ id: createId(), fileName, content, sheetIndex: 0, answers: {} });
  }

  async function pickFile(): Promise<void> {
    try {
      const document = await files.pickDocument(MIME_TYPES);
      if (!document) return;
      setIsReading(true);
      const content =
        document.size > MAX_FILE_BYTES
          ? { error: FILE_TOO_LARGE_ERROR }
          : await readFileTables(await files.readBytes(document.uri));
      openContent(content, document.name);
    } catch {
      showToast({
        message: 'That file couldn’t be opened. Download it to this phone and try again.',
      });
    } finally {
      setIsReading(false);
    }
  }

  const source = useMemo((): ImportSource | undefined => {
    if (!input) return undefined;
    const { id, fileName, content, sheetIndex, answers } = input;
    const tables = 'tables' in content ? content.tables : [];
    const table = tables[sheetIndex] ?? { rows: [], sheetName: '', pointMeaning: 'unknown' };
    return {
      id,
      fileName,
      sheetNames: tables.length > 1 ? tables.map(({ sheetName }) => sheetName) : [],
      sheetIndex,
      selectSheet: (nextIndex) => {
        setInput({ ...input, id: createId(), sheetIndex: nextIndex, answers: {} });
      },
      result: 'error' in content ? content : parseGearTable(table, { ...answers, today }),
      answers,
      addAnswers: (newAnswers) => {
        setInput({ ...input, answers: { ...answers, ...newAnswers } });
      },
    };
  }, [input, today]);

  return {
    source,
    isReading,
    pickFile,
    readText: (text) => {
      openContent(readTextTables(text));
    },
    clearSource: () => {
      setInput(undefined);
    },
  };
}

import type { ReactElement } from 'react';

import { EmptyState, FormScreen, Text } from '@/components/ui';

import type { ImportError } from '../reader';
import type { ImportSource } from '../useImportSource';
import { ImportQuestions } from './ImportQuestions';
import { SheetChips } from './SheetChips';

const QUESTION_TITLES: Partial<Record<ImportError['code'], string>> = {
  weight_unit_required: 'Which unit?',
  date_order_required: 'Day or month first?',
};

interface ImportProblemProps {
  source: ImportSource;
  error: ImportError;
  header: ReactElement;
  /** Leads to another file or back to the text. */
  retryButton: ReactElement;
}

/** Asks the question that stops a list, or says why it cannot be read. */
export function ImportProblem({
  source,
  error,
  header,
  retryButton,
}: ImportProblemProps): ReactElement {
  const questionTitle = QUESTION_TITLES[error.code];
  return (
    <FormScreen header={header} footer={questionTitle ? undefined : retryButton}>
      <SheetChips source={source} />
      {questionTitle ? (
        <>
          <Text variant="heading" role="heading">
            {questionTitle}
          </Text>
          <Text color="textSecondary">{error.message}</Text>
          <ImportQuestions source={source} />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          iconTone="danger"
          title={source.fileName ? 'Can’t read this file' : 'Can’t read this list'}
          message={error.message}
        />
      )}
    </FormScreen>
  );
}

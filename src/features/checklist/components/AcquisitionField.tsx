import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '@/components/ui';
import { ACQUISITION_LABELS } from '@/lib/acquisition';
import { createOptions } from '@/lib/labels';

import type { Acquisition } from '../types';

const LABEL = 'How you get it';

interface AcquisitionFieldProps {
  value: Acquisition;
  onChange: (acquisition: Acquisition) => void;
}

export function AcquisitionField(props: AcquisitionFieldProps): ReactElement {
  return (
    <Field label={LABEL}>
      <SegmentedControl
        {...props}
        label={LABEL}
        role="radio"
        options={createOptions(ACQUISITION_LABELS)}
      />
    </Field>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  Field,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  type IconName,
  type Tone,
} from '@/components/ui';
import { createOptions, OUTING_OUTCOME_LABELS } from '@/lib/labels';

export type OutingOutcome = Schemas['OutingOutcome'];

export const OUTCOME_ICONS: Record<OutingOutcome, { icon: IconName; tone: Tone }> = {
  summited: { icon: 'flag', tone: 'success' },
  turned_back: { icon: 'return-down-back', tone: 'warning' },
};

const OUTCOME_HINTS: Record<OutingOutcome, string> = {
  summited: 'Counts as a summit for the whole party',
  turned_back: 'Counts as an outing, not a summit',
};

interface OutcomeFieldProps {
  value: OutingOutcome | undefined;
  error: string | undefined;
  onChange: (outcome: OutingOutcome) => void;
}

export function OutcomeField({ value, error, onChange }: OutcomeFieldProps): ReactElement {
  return (
    <Field label="Result" error={error}>
      <View role="radiogroup" aria-label="Result">
        <ListGroup>
          {createOptions(OUTING_OUTCOME_LABELS).map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={OUTCOME_HINTS[option.value]}
              leading={<IconTile {...OUTCOME_ICONS[option.value]} />}
              isChecked={option.value === value}
              trailing={
                option.value === value ? (
                  <Icon name="radio-button-on" size={24} color="accent" />
                ) : (
                  <Icon name="radio-button-off" size={24} color="textSecondary" />
                )
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}

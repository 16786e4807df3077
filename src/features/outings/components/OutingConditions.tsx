import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { Field } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useWriteQueue } from '@/sync';

import { describeAssumptions } from '../conditionFormatters';
import { getConditionSources } from '../conditions';
import type { Outing } from '../types';
import { updateOutingWrite } from '../writes';
import { ConditionBadges } from './ConditionBadges';
import { ConditionsField } from './ConditionsField';

/** The conditions of a planned outing. The organizer's tap changes them for the whole party. */
export function OutingConditions({ outing }: { outing: Outing }): ReactElement {
  const writeQueue = useWriteQueue();
  const isOrganizer = useCurrentUser().id === outing.organizer?.id;
  const sources = getConditionSources(outing);
  if (!isOrganizer) {
    const hint = [describeAssumptions(sources), 'The organizer can change the conditions.'];
    return (
      <Field label="Conditions" hint={hint.filter(Boolean).join(' ')}>
        <ConditionBadges outing={outing} />
      </Field>
    );
  }
  const { id, summit } = outing;
  return (
    <ConditionsField
      sources={sources}
      onChange={(changes) => {
        writeQueue.enqueue(updateOutingWrite, { id, summit, changes }).catch(showErrorToast);
      }}
    />
  );
}

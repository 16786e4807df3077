import { useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { Field, Icon, ListGroup, ListRow, useIsCompact } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useWriteQueue } from '@/sync';

import { describeAssumptions, formatConditions } from '../conditionFormatters';
import { getConditions, getConditionSources } from '../conditions';
import type { Outing } from '../types';
import { updateOutingWrite } from '../writes';
import { ConditionBadges } from './ConditionBadges';
import { ConditionsField } from './ConditionsField';

/**
 * The conditions of a planned outing. The organizer's tap changes them for the whole party.
 * A compact layout shows them as one row until it is pressed.
 */
export function OutingConditions({ outing }: { outing: Outing }): ReactElement {
  const writeQueue = useWriteQueue();
  const isOrganizer = useCurrentUser().id === outing.organizer?.id;
  const isCompact = useIsCompact();
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = getConditionSources(outing);
  if (isCompact && !isExpanded) {
    return (
      <ListGroup>
        <ListRow
          title={describeAssumptions(sources) ? 'Assumed conditions' : 'Conditions'}
          subtitle={formatConditions(getConditions(outing))}
          trailing={<Icon name="chevron-down" size={17} color="textSecondary" />}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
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

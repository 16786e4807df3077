import type { ReactElement } from 'react';

import { Checkbox, Icon, ListGroup, ListRow } from '@/components/ui';

import type { TimelineStep } from '../formatters';

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <ListGroup>
      {steps.map(({ title, detail, state }) => (
        <ListRow
          key={title}
          title={title}
          titleColor={state === 'upcoming' ? 'textSecondary' : 'text'}
          subtitle={detail ?? 'Not yet'}
          leading={
            state === 'stopped' ? (
              <Icon name="close-circle" size={26} color="danger" />
            ) : (
              <Checkbox isChecked={state === 'done'} />
            )
          }
        />
      ))}
    </ListGroup>
  );
}

import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet, useConfirm } from '@/components/ui';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { useWriteQueue } from '@/sync';

import { listDuplicateEvents } from '../events';
import { GEAR_EVENT_LABELS } from '../labels';
import type { GearEvent, GearItem } from '../types';
import { deleteGearEventWrite } from '../writes';

interface EventMenuProps {
  item: GearItem;
  /** The menu is open while this is set. */
  event: GearEvent | undefined;
  onClose: () => void;
}

export function EventMenu({ item, event, onClose }: EventMenuProps): ReactElement {
  const queue = useWriteQueue();
  const confirm = useConfirm();

  async function deleteEvent(selectedEvent: GearEvent): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this event?',
      message:
        'Only delete an event that was logged by mistake. Warnings change as if it never happened.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const { id: eventId } of listDuplicateEvents(item.events ?? [], selectedEvent)) {
      await queue.enqueue(deleteGearEventWrite, { id: item.id, name: item.name, eventId });
    }
  }

  return (
    <MenuSheet
      isOpen={event !== undefined}
      onClose={onClose}
      title={event ? GEAR_EVENT_LABELS[event.kind] : ''}
      subtitle={event && formatWeekdayDate(event.occurredOn)}
      actions={[
        event !== undefined && {
          label: 'Delete event',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: (): Promise<void> => deleteEvent(event).catch(showErrorToast),
        },
      ]}
    />
  );
}

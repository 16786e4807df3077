import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export type EventKind = 'outing' | 'booking';

export function fetchCalendarFile(kind: EventKind, id: string): Promise<Schemas['CalendarFile']> {
  return kind === 'outing'
    ? apiClient.get('/outings/{id}/calendar-file', { path: { id } })
    : apiClient.get('/bookings/{id}/calendar-file', { path: { id } });
}

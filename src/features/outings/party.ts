import type { Outing } from './types';

export function isFull(outing: Outing): boolean {
  return outing.participantCount >= outing.maxParticipants;
}

/** Reports whether `userId` may add and remove guests, and list what they bring. */
export function canManageGuests(outing: Outing, userId: string): boolean {
  return outing.organizer?.id === userId && outing.status === 'planned';
}

/** Reports whether `userId` may set the required gear and send its reminders. */
export function canSetRequiredGear(outing: Outing, userId: string): boolean {
  return [outing.organizer?.id, outing.guideId].includes(userId) && outing.status === 'planned';
}

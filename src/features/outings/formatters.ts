import { formatCount } from '@/lib/text';

import type { Outing } from './types';

export const FORMER_MEMBER_NAME = 'Former member';

export const VISIBILITY_LABELS: Record<Outing['visibility'], string> = {
  private: 'Private',
  open: 'Open',
};

export const VISIBILITY_HINTS: Record<Outing['visibility'], string> = {
  private: 'Only people with an invitation can ask to join.',
  open: 'Any climber can see it and ask to join.',
};

export function formatOrganizer({ organizer }: Outing, currentUserId: string): string {
  if (!organizer) return 'Organized by a former member';
  return `Organized by ${organizer.id === currentUserId ? 'you' : organizer.displayName}`;
}

/** Returns "3 / 4". */
export function formatOccupancy(outing: Outing): string {
  return `${outing.participantCount} / ${outing.maxParticipants}`;
}

/** Returns "3 of 4 participants", for a screen reader. */
export function describeOccupancy(outing: Outing): string {
  return `${outing.participantCount} of ${formatCount(outing.maxParticipants, 'participant')}`;
}

/** Returns "Jonas Keller", or "Jonas Keller and 2 others" for a `participantCount` of 3. */
export function formatParty(name: string, participantCount: number): string {
  return participantCount > 1 ? `${name} and ${formatCount(participantCount - 1, 'other')}` : name;
}

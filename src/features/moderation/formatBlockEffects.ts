import type { Schemas } from '@/api/types';

const EFFECTS =
  'You won’t see each other’s posts or comments. They can’t join your outings, and won’t be told.';
const EFFECTS_WITH_MESSAGES =
  'You won’t see each other’s posts or comments. They can’t message you or join your outings, and won’t be told.';
const OPEN_BOOKING = 'Your booking together stays, and you can message each other until it ends.';
const UNKNOWN_EXCEPTIONS =
  'They can still write in a shared planned outing’s chat, or during an open booking.';

function formatSharedOutings(summitNames: readonly string[]): string {
  return `They can still write in a planned outing’s chat (${summitNames.join(', ')}) until it is closed.`;
}

/** Returns the text of the block dialog. Without `exceptions`, it names each one that could apply. */
export function formatBlockEffects(exceptions: Schemas['BlockExceptions'] | undefined): string {
  if (!exceptions) return `${EFFECTS_WITH_MESSAGES}\n\n${UNKNOWN_EXCEPTIONS}`;
  const { summitNames, hasOpenBooking } = exceptions;
  const paragraphs = hasOpenBooking ? [EFFECTS, OPEN_BOOKING] : [EFFECTS_WITH_MESSAGES];
  if (summitNames.length > 0) paragraphs.push(formatSharedOutings(summitNames));
  return paragraphs.join('\n\n');
}

import type { Schemas } from '@/api/types';

const EFFECTS =
  'You won’t see each other’s posts or comments, or each other’s messages in the chats of finished outings. They can’t ask to join your outings, and they won’t be told.';
const NO_DIRECT_MESSAGES = 'They can’t message you directly.';
const OPEN_BOOKING =
  'You have an open booking together. Blocking doesn’t cancel it, and you can message each other until it ends.';
const UNKNOWN_EXCEPTIONS =
  'They can’t message you, except in the chat of a planned outing that you share, or while you have an open booking together.';

function formatSharedOutings(summitNames: readonly string[]): string {
  return `You share a planned outing (${summitNames.join(', ')}). They can still write in its chat until it is completed or cancelled, or one of you leaves it. You can mute that chat.`;
}

/** Returns the text of the block dialog. Without `exceptions`, it names each one that could apply. */
export function formatBlockEffects(exceptions: Schemas['BlockExceptions'] | undefined): string {
  if (!exceptions) return `${EFFECTS}\n\n${UNKNOWN_EXCEPTIONS}`;
  const { summitNames, hasOpenBooking } = exceptions;
  const paragraphs = hasOpenBooking
    ? [EFFECTS, OPEN_BOOKING]
    : [`${NO_DIRECT_MESSAGES} ${EFFECTS}`];
  if (summitNames.length > 0) paragraphs.push(formatSharedOutings(summitNames));
  return paragraphs.join('\n\n');
}

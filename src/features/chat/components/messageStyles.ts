import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const AVATAR_SIZE = 28;
const OPPOSITE_MARGIN = 52;

/** The layout that stored, unsent and typing rows share. */
export const messageStyles = StyleSheet.create({
  own: { alignItems: 'flex-end', gap: 3, paddingTop: 3, paddingLeft: OPPOSITE_MARGIN },
  received: { alignItems: 'flex-start', gap: 3, paddingTop: 3, paddingRight: OPPOSITE_MARGIN },
  besideAvatar: { paddingLeft: AVATAR_SIZE + spacing.sm },
  groupStart: { paddingTop: spacing.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  noteText: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  header: { marginHorizontal: spacing.margin, marginBottom: spacing.gap },
  footnote: { padding: spacing.md },
});

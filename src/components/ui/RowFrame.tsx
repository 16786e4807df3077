import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, sizes } from '@/theme';

import type { RowPosition } from './rowPosition';

interface RowFrameProps {
  /** Omit inside a `ListGroup`, which draws the card itself. */
  position?: RowPosition;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** One slice of a grouped card, so that the rows of a virtualized list look like one card. */
export function RowFrame({ position, style, testID, children }: RowFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID={testID}
      style={[
        position && styles.frame,
        (position === 'first' || position === 'only') && styles.top,
        (position === 'last' || position === 'only') && styles.bottom,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderTopWidth: 0,
  },
  top: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

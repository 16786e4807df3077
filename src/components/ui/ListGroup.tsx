import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, sizes } from '@/theme';

import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a separator between its direct children. For short, fixed lists. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} style={style}>
      {rows.map((row) => (
        <View key={row.key} style={styles.row}>
          {row}
        </View>
      ))}
    </Card>
  );
}

// Negative margins hide the first separator, and collapse a child that renders nothing.
const useStyles = createStyles(({ colors }) => ({
  row: { marginTop: -sizes.border, borderTopWidth: sizes.border, borderTopColor: colors.border },
}));

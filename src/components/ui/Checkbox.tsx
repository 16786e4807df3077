import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Icon } from './Icon';

interface CheckboxProps {
  isChecked: boolean;
}

/** The circle alone. Its row is the control: give that `role="checkbox"` and the state. */
export function Checkbox({ isChecked }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={17} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

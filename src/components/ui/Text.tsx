import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `label` variants, otherwise to `text`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize > 20 ? 1.4 : 2}
      style={[variantStyle, { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}

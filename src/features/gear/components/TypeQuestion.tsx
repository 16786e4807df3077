import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';

import { isTypeUnanswered, type TypeFields } from '../typeQuestion';

interface TypeQuestionProps {
  item: TypeFields;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Asks for the type of possible safety gear. Renders nothing once that is answered. */
export function TypeQuestion({ item, onPress, style }: TypeQuestionProps): ReactElement | null {
  if (!isTypeUnanswered(item)) return null;
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title="What is it?"
      message="Choose its type, so that you are warned before it gets too old."
      onPress={onPress}
      style={style}
    />
  );
}

import type { IconName } from './Icon';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

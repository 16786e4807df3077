import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} as const satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
  placeholder: '8 digits',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const satisfies TextInputProps;

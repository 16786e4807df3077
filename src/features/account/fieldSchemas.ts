import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { createTextSchema } from '@/lib/forms';
import { countCodePoints } from '@/lib/text';

const MIN_PASSWORD_LENGTH = API_LIMITS.SignUpRequest.password.minLength;
/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = API_LIMITS.SignUpRequest.password.maxLength;

export const NEW_PASSWORD_HINT = `At least ${String(MIN_PASSWORD_LENGTH)} characters.`;

export const displayNameSchema = createTextSchema(
  API_LIMITS.SignUpRequest.displayName.maxLength,
  'Enter the name your partners know you by.',
);

export const emailSchema = createTextSchema(
  API_LIMITS.SignUpRequest.email.maxLength,
  'Enter your email address.',
).refine(
  (email) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email),
  'Enter an address like you@example.com.',
);

export const codeSchema = z
  .string()
  .transform((code) => code.replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{8}$/, 'Enter the 8 digits from the email.'));

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${String(MIN_PASSWORD_LENGTH)} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'That password is too long. Use a shorter one.',
  );

export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced', 'expert'], {
  message: 'Choose your level.',
});

import { z } from 'zod/v3';

import { createTextSchema } from '@/lib/forms';
import { countCodePoints } from '@/lib/text';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = 72;

export const NEW_PASSWORD_HINT = `At least ${String(MIN_PASSWORD_LENGTH)} characters.`;

export const displayNameSchema = createTextSchema(60, 'Enter the name your partners know you by.');

export const emailSchema = createTextSchema(254, 'Enter your email address.').refine(
  (email) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email),
  'Enter an address like you@example.com.',
);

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

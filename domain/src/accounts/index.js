import { z } from 'zod/v3';
import { createRequiredTextSchema } from '../validation/index.js';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
const MAX_DISPLAY_NAME_LENGTH = 50;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_AUTHORIZATION_CODE_LENGTH = 512;

const HANDLE_LENGTH_MESSAGE = `A handle has ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters.`;

function trimHandle(text) {
  return text.trim().replace(/^@/, '');
}

/** Returns the id of the handle's document. Handles are unique regardless of letter case. */
export function getHandleKey(handle) {
  return trimHandle(handle).toLowerCase();
}

/** Accepts a leading `@` and surrounding spaces, and keeps the letter case. */
export const handleSchema = z
  .string()
  .transform(trimHandle)
  .pipe(
    z
      .string()
      .regex(/^\w*$/, 'Use only the letters A–Z, digits and underscores.')
      .min(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
      .max(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
      // Firestore reserves document ids of this form.
      .refine(
        (handle) => !/^__.*__$/.test(handle),
        'A handle can’t both start and end with two underscores.',
      ),
  );

export const displayNameSchema = createRequiredTextSchema(
  'A name',
  MAX_DISPLAY_NAME_LENGTH,
  'Enter your name.',
);

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, `An e-mail address can have up to ${MAX_EMAIL_LENGTH} characters.`)
  .email('Enter a valid e-mail address.');

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `A password can have up to ${MAX_PASSWORD_LENGTH} characters.`),
});

export const passwordResetSchema = z.object({ email: emailSchema });

export const newProfileSchema = z.object({ displayName: displayNameSchema, handle: handleSchema });

export const passwordConfirmationSchema = signInSchema.pick({ password: true });

export const passwordChangeSchema = passwordConfirmationSchema
  .extend({ newPassword: signUpSchema.shape.password })
  .refine(({ password, newPassword }) => password !== newPassword, {
    path: ['newPassword'],
    message: 'Choose a password that differs from your current one.',
  });

export const accountDeletionSchema = z.object({
  shouldDeleteJournalEntries: z.boolean(),
  appleAuthorizationCode: z.string().max(MAX_AUTHORIZATION_CODE_LENGTH).nullish(),
});

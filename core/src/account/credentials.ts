import { z } from 'zod';

import { daySchema } from '../time/days';
import { profileFieldsSchema } from './profile';

export const RESET_CODE_DIGITS = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'emailInvalid')
  .regex(z.regexes.html5Email, 'emailInvalid');

// Keyboards differ in how they compose accents; the same password must work on all of them.
const passwordSchema = z.string().normalize('NFKC').max(200, 'passwordTooLong');
const newPasswordSchema = passwordSchema.min(8, 'passwordTooShort');

export const signUpSchema = profileFieldsSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
  birthDate: daySchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'passwordRequired'),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(40, 'resetCodeInvalid')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), 'resetCodeInvalid'),
  password: newPasswordSchema,
});

export type SignUp = z.infer<typeof signUpSchema>;

import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { normalizeTypedInput } from '../../lib/typed-input.ts';

const DEFAULT_COUNTRY = 'IQ';
const MAX_TYPED_LENGTH = 64;
// An identifier: printable ASCII without spaces.
const IDENTIFIER = /^[!-~]+$/;

const localeSchema = z.enum(['ar', 'en']);
const themeSchema = z.enum(['day', 'night', 'system']);

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    displayName: z.string().nullable(),
    role: z.enum(['student', 'teacher']),
    teacherStatus: z.enum(['none', 'pending', 'approved']),
    locale: localeSchema,
    theme: themeSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

/** A mobile number as typed, converted to E.164. A number without a calling code is Iraqi. */
export const phoneSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(normalizeTypedInput(text).trim(), {
      defaultCountry: DEFAULT_COUNTRY,
      extract: false,
    });
    if (phoneNumber?.isValid()) return String(phoneNumber.number);
    context.addIssue('must be a valid mobile number');
    return z.NEVER;
  });

const signInCodeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform((text) => normalizeTypedInput(text).replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'must have 6 digits');

export const sendCodeBodySchema = z.object({ phone: phoneSchema });
export const sendCodeReplySchema = z.object({ resendAfterSec: z.int() });

export const verifyBodySchema = z.object({
  phone: phoneSchema,
  code: signInCodeSchema,
  installId: z.string().max(128).regex(IDENTIFIER).optional(),
  platform: z.string().max(32).regex(IDENTIFIER).optional(),
  locale: localeSchema.optional().meta({ description: 'Applies only to a new account' }),
  theme: themeSchema.optional().meta({ description: 'Applies only to a new account' }),
});
export type VerifyBody = z.output<typeof verifyBodySchema>;

export const signInSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignIn' });
export type SignIn = z.output<typeof signInSchema>;

export const profileChangesSchema = z
  .object({
    displayName: createTextSchema(2, 40)
      .refine((name) => !/\p{Cc}/u.test(name), 'must not contain control characters')
      .refine((name) => /[^\p{Cf}\p{M}\s]/u.test(name), 'must contain a visible character')
      .optional(),
    locale: localeSchema.optional(),
    theme: themeSchema.optional(),
    requestTeacherRole: z
      .boolean()
      .optional()
      .meta({ description: 'false withdraws a pending request. An approval is never changed.' }),
  })
  .meta({ id: 'ProfileChanges' });
export type ProfileChanges = z.output<typeof profileChangesSchema>;

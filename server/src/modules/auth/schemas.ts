import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createRequiredTextSchema, createTextSchema, TimeZoneSchema } from '../../http/fields.js';
import { UserSchema } from '../users/schemas.js';

const MAX_CREDENTIAL_LENGTH = 4096;
const MAX_APPLE_NAME_LENGTH = 200;

export const EmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { abort: true })
  .regex(z.regexes.html5Email, 'must be an e-mail address')
  .refine((email) => /@.+\./.test(email), 'must have a complete domain');

const SignInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replaceAll(/[\s-]/g, ''))
  .refine(
    (code) => /^\d+$/.test(code) && code.length === LIMITS.signInCodeLength,
    `must have ${LIMITS.signInCodeLength} digits`,
  );

export const EmailCodeRequestSchema = z
  .strictObject({ email: EmailSchema })
  .meta({ id: 'EmailCodeRequest' });

export const EmailSignInRequestSchema = z
  .strictObject({ email: EmailSchema, code: SignInCodeSchema, timeZone: TimeZoneSchema })
  .meta({ id: 'EmailSignInRequest' });
export type EmailSignInRequest = z.infer<typeof EmailSignInRequestSchema>;

export const AppleSignInRequestSchema = z
  .strictObject({
    identityToken: createRequiredTextSchema(MAX_CREDENTIAL_LENGTH),
    nonce: createRequiredTextSchema(MAX_CREDENTIAL_LENGTH).meta({
      description: 'The raw nonce. The identity token holds its SHA-256 digest in hex.',
    }),
    timeZone: TimeZoneSchema,
    authorizationCode: createTextSchema(MAX_CREDENTIAL_LENGTH).nullish(),
    displayName: createTextSchema(MAX_APPLE_NAME_LENGTH)
      .nullish()
      .meta({ description: 'Names a new account, shortened to displayNameLength.' }),
  })
  .meta({ id: 'AppleSignInRequest' });
export type AppleSignInRequest = z.infer<typeof AppleSignInRequestSchema>;

export const SessionSchema = z
  .object({ token: z.string(), user: UserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof SessionSchema>;

import { z } from 'zod';
import { isTimeZone } from '../domain/dates.js';
import { hasAtMostGraphemes } from '../domain/text.js';

/** The longest emoji sequences take 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Trimmed text that PostgreSQL can store, of at most `maxLength` user-perceived characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  const tooLongMessage = `must have at most ${maxLength} characters`;
  return z
    .string()
    .trim()
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
    .refine((text) => !/\p{Surrogate}/u.test(text), 'must not contain an unpaired surrogate')
    .refine((text) => text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME, {
      message: tooLongMessage,
      abort: true,
    })
    .refine((text) => hasAtMostGraphemes(text, maxLength), tooLongMessage);
}

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .min(1, 'must not be empty')
    .refine((text) => VISIBLE_CHARACTER.test(text), 'must contain a visible character');
}

/** For a named component. With `.nullable()`, the OpenAPI generator makes the component itself nullable. */
export function createNullableSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

export const IdSchema = z.uuid().toLowerCase();

export const SealSchema = createTextSchema(1).refine(
  (seal) => /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u.test(seal),
  'must be one emoji',
);

// PostgreSQL has no year 0000, which the ISO format allows.
const isSupportedYear = (value: string): boolean => value >= '1970';
const YEAR_MESSAGE = 'must be in 1970 or later';

export const DateSchema = z.iso.date().refine(isSupportedYear, YEAR_MESSAGE);

export const TimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

/** An instant in a request: an ISO 8601 string with `Z` or an offset. */
export const InstantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, YEAR_MESSAGE)
  .transform((value) => new Date(value));

/** An instant in a response: a Date in handlers, and an ISO 8601 string once serialized. */
export const InstantSchema = z.date();

/** An instant in a response that the database has already formatted. */
export const SerializedInstantSchema = z.iso.datetime();

export const TimeZoneSchema = z.string().trim().refine(isTimeZone, 'must be an IANA time zone');

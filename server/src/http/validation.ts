import type { z } from 'zod';
import { createFieldError } from '../domain/errors.js';

/** Returns the parsed `value`, or throws an error that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issue = result.error.issues[0];
  const unknownKeys = issue?.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const field = [...(issue?.path ?? []), ...unknownKeys].join('.') || 'body';
  throw createFieldError(field, issue?.message ?? 'is invalid');
}

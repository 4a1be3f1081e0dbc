import type { z } from 'zod';
import { createFieldError } from '../domain/errors.js';

/** The issue's field. For a union, such as a nullable object, the field within its first option. */
function describeIssue(issue: z.core.$ZodIssue): { path: PropertyKey[]; message: string } {
  const nestedIssue = issue.code === 'invalid_union' ? issue.errors[0]?.[0] : undefined;
  if (nestedIssue) {
    const { path, message } = describeIssue(nestedIssue);
    return { path: [...issue.path, ...path], message };
  }
  const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  return { path: [...issue.path, ...unknownKeys], message: issue.message };
}

/** Returns the parsed `value`, or throws an error that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [problem] = result.error.issues.map(describeIssue);
  throw createFieldError(problem?.path.join('.') || 'body', problem?.message ?? 'is invalid');
}

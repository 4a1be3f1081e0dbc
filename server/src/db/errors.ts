import pg from 'pg';
import { ApiError } from '../domain/errors.js';

/**
 * SQLSTATE prefixes: connection exception, invalid authorization, unknown database, insufficient
 * resources, database not accepting connections, operator intervention (shutdown, timeout), and
 * the timeout of an idle transaction.
 */
const UNAVAILABLE_STATES = ['08', '28', '3D', '53', '55000', '57', '25P03'];

/** Throws `error` again, as `database_unavailable` unless PostgreSQL refused the statement itself. */
export function rethrowDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_STATES.some((prefix) => error.code?.startsWith(prefix));
  if (isStatementError) throw error;
  throw new ApiError('database_unavailable', 'The database is unavailable', { cause: error });
}

/** SQLSTATE codes: foreign key violation and deadlock. */
const CONFLICT_STATES = ['23503', '40P01'];

/** Whether a concurrent transaction caused `error`, such as the deletion of a referenced user. */
export function isConflictError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_STATES.includes(error.code ?? '');
}

export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'database_unavailable';
}

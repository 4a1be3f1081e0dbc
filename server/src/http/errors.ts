import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, createFieldError, ERROR_STATUSES, type ErrorCode } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { sendErrorPage } from './error-page.js';

export const ErrorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    field: z.string().optional(),
  })
  .meta({ id: 'Error' });

/** The shape of the errors that Express's router and body parser raise for a malformed request. */
const ClientErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const status = ClientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) {
    return new ApiError('internal_error', 'Internal server error', { cause: error });
  }
  if (status === 413) {
    const message = `body: must have at most ${LIMITS.requestBodyBytes} bytes`;
    return new ApiError('payload_too_large', message, { field: 'body' });
  }
  return error instanceof URIError
    ? createFieldError('path', 'has invalid percent-encoding')
    : createFieldError('body', 'must be a JSON object in UTF-8');
}

/** JSON, except to a browser that has followed a broken link. */
function sendApiError(response: Response, error: ApiError): void {
  const { code, message, field } = error;
  const isBrowser = response.req.accepts('json', 'html') === 'html';
  if (isBrowser && code === 'not_found') sendErrorPage(response, error);
  else response.json({ code, message, field } satisfies z.infer<typeof ErrorSchema>);
}

export function createErrorHandler(logger: Logger, sendError = sendApiError): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = toApiError(error);
    const { code, retryAfterSeconds } = apiError;
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      // The route pattern is logged because the URL can contain an invite code.
      const route: unknown = request.route?.path;
      logger.error({ error: apiError, method: request.method, route }, 'Request failed');
    }
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    sendError(response.status(status), apiError);
  };
}

import type { Response } from 'express';
import type { ApiError } from '../domain/errors.js';
import { renderCard } from './page-layout.js';

function describeError({ code }: ApiError): [title: string, description: string] {
  if (code === 'invalid_request') {
    return [
      'This link doesn’t look right',
      'Part of it may be missing. Ask your friend to send it again.',
    ];
  }
  if (code === 'rate_limited') {
    return ['That’s a lot of visits', 'Wait a few minutes, then open the link again.'];
  }
  return ['Pawpact is having a short break', 'Please try again in a minute.'];
}

export function sendErrorPage(response: Response, error: ApiError): void {
  response.type('html').send(renderCard(...describeError(error), ''));
}

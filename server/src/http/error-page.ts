import type { Response } from 'express';
import type { ApiError, ErrorCode } from '../domain/errors.js';
import { renderCard } from './page-layout.js';

const OUTAGE_TEXT = {
  title: 'Pawpact is having a short break',
  description: 'Please try again in a minute.',
};

const TEXTS: Partial<Record<ErrorCode, typeof OUTAGE_TEXT>> = {
  invalid_request: {
    title: 'This link doesn’t look right',
    description: 'Part of it may be missing. Ask your friend to send it again.',
  },
  not_found: {
    title: 'There’s nothing here',
    description: 'Your pacts are in the Pawpact app. If a friend sent this link, ask for it again.',
  },
  rate_limited: {
    title: 'That’s a lot of visits',
    description: 'Wait a few minutes, then open the link again.',
  },
};

export function sendErrorPage(response: Response, { code }: ApiError): void {
  response.type('html').send(renderCard(TEXTS[code] ?? OUTAGE_TEXT));
}

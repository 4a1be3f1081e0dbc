import type { Page } from '@playwright/test';

/** Returns a list that collects each request's URL and body, and each socket frame, from now on. */
export function recordUploads(page: Page): string[] {
  const uploads: string[] = [];
  page.on('request', (request) => uploads.push(`${request.url()} ${request.postData() ?? ''}`));
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => uploads.push(payload.toString())),
  );
  return uploads;
}

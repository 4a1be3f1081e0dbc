import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api/types';
import { apiMock } from '@test/apiMock';
import { buildFriend, NOW } from '@test/builders';
import { renderApp } from '@test/renderApp';

const report: Schemas['Report'] = {
  id: 'report-1',
  subjectType: 'cheer',
  person: buildFriend(),
  reason: 'spam',
  details: 'Links to a shop',
  createdAt: NOW,
};

function renderHistory(reports: Schemas['Report'][]) {
  apiMock.onGet('/reports').reply(200, { reports });
  return renderApp('/me/reports');
}

test('shows what was reported, when and why', async () => {
  await renderHistory([report]);
  expect(await screen.findByText('Cheer · Sent 19 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('Spam or a scam')).toBeOnTheScreen();
  expect(screen.getByText('Links to a shop')).toBeOnTheScreen();
});

test('names a deleted account as a former member', async () => {
  await renderHistory([{ ...report, person: null }]);
  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('explains how to report when the history is empty', async () => {
  await renderHistory([]);
  expect(await screen.findByText('No reports')).toBeOnTheScreen();
});

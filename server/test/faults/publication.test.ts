import { expect, test, vi } from 'vitest';
import { runChange } from '../../src/change.js';
import { server, setUpServer } from '../support/server.js';

setUpServer({ LOG_LEVEL: 'silent' });

test('a publication that fails stops neither the committed change nor its other events', async () => {
  const laterPublication = vi.fn();
  await runChange(server.dependencies, async ({ afterCommit }) => {
    afterCommit(() => Promise.reject(new Error('Connection terminated')));
    afterCommit(laterPublication);
  });
  expect(laterPublication).toHaveBeenCalledOnce();
});

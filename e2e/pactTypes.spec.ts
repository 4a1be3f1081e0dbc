import { expect } from '@playwright/test';

import { checkInToPact } from './steps/checkIn';
import { requestToJoinByCode, waitForApproval } from './steps/join';
import { createSuggestedPact, openCreatedPact } from './steps/newPact';
import { approveRequest, startRoundFromDetail } from './steps/pactDetail';
import { pinLibrary } from './steps/places';
import { test } from './support/fixtures';
import { createUser } from './support/scenarios';

/** Thursday 21 January is a scheduled day of every suggested setup. */
const CASES = [
  { type: 'wake', time: '06:50', expectedResult: 'Joon, Thursday 21 January: Kept' },
  { type: 'quit', time: '20:00', expectedResult: 'Joon, Thursday 21 January: Kept' },
  { type: 'weight', time: '08:00', expectedResult: 'Joon: −2.5% on 21 January' },
  { type: 'workout', time: '18:00', expectedResult: 'Joon, 1 of 3 workouts' },
  { type: 'ontime', time: '08:50', expectedResult: 'Joon, Thursday 21 January: Kept' },
  { type: 'custom', time: '12:00', expectedResult: 'Joon, Thursday 21 January: Kept' },
];

for (const { type, time, expectedResult } of CASES) {
  test(`${type}: create, join and check in`, async ({ server, clock, openPhone }) => {
    const { page: ownerPage } = await openPhone({ user: await createUser(server, 'Mina') });
    const { page: friendPage } = await openPhone({ user: await createUser(server, 'Joon') });

    const code = await createSuggestedPact(ownerPage, type, { pinPlace: pinLibrary });
    await openCreatedPact(ownerPage);
    await requestToJoinByCode(friendPage, code);
    await approveRequest(ownerPage, 'Joon');
    await waitForApproval(friendPage);
    await startRoundFromDetail(ownerPage, 7);
    await clock.set(`2027-01-21T${time}:00-05:00`);
    await checkInToPact(friendPage, type);

    await expect(ownerPage.getByLabel(expectedResult)).toBeVisible();
  });
}

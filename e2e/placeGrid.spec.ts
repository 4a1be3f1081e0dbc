import { expect } from '@playwright/test';

import { pressButton } from './steps/checkIn';
import { test } from './support/fixtures';
import { createPact, createUser } from './support/scenarios';

const habit = { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: false };

/** One square of the grid is 40 points and 100 m, which is 0.0009 degrees of latitude. */
const SQUARE_SIZE = 40;

async function openGrid(server, openPhone) {
  const user = await createUser(server, 'Mina');
  const pact = await createPact(user, { habit });
  const { page } = await openPhone({ user, path: `/pact/${pact.id}` });
  await pressButton(page, 'Pin the place');
  const field = page.getByRole('textbox', { name: 'Coordinates' });
  await field.fill('37.5, 127');
  const grid = page.getByRole('dialog').getByLabel(/^Grid with your pin/);
  await grid.hover();
  const { x, y, width, height } = await grid.boundingBox();
  return { page, field, center: { x: x + width / 2, y: y + height / 2 } };
}

test('a tap one square above the pin moves it 100 m north', async ({ server, openPhone }) => {
  const { page, field, center } = await openGrid(server, openPhone);
  await page.mouse.click(center.x, center.y - SQUARE_SIZE);
  await expect(field).toHaveValue(/^37\.500(8[5-9]|9[0-5]), 12[67]\./);
});

test('a drag moves the grid and leaves the sheet open', async ({ server, openPhone }) => {
  const { page, field, center } = await openGrid(server, openPhone);
  await page.mouse.down();
  await page.mouse.move(center.x, center.y + 10 * SQUARE_SIZE, { steps: 100 });
  await page.mouse.up();
  await page.mouse.click(center.x, center.y);
  await expect(field).toHaveValue(/^37\.50[89]/);
});

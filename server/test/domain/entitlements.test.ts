import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import { addPaidPeriod, addReferralReward } from '../../src/domain/entitlements.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

const getDay = (dayIndex: number) => new Date(Date.UTC(2027, 0, 1) + dayIndex * DAY_MS);
const dayArbitrary = fc.nat(400);
const createPeriod = (startDay: number) => ({
  startsAt: getDay(startDay),
  expiresAt: getDay(startDay + 30),
});

test('the reward adds 7 days to the later of now and proUntil', () => {
  const property = fc.property(dayArbitrary, fc.option(dayArbitrary), (today, proDay) => {
    const proUntil = proDay === null ? null : getDay(proDay);
    expect(addReferralReward(proUntil, getDay(today))).toEqual(
      getDay(Math.max(today, proDay ?? 0) + 7),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('after any order of renewals and restores, the reward follows the last paid day', () => {
  const property = fc.property(fc.array(fc.nat(12)), (periodIndexes) => {
    let paidUntil = getDay(30);
    let proUntil = addReferralReward(paidUntil, getDay(3));
    let nextIndex = 1;
    // Renewals are consecutive, and a restore repeats any earlier period.
    for (const index of periodIndexes) {
      const period = createPeriod(Math.min(index, nextIndex) * 30);
      proUntil = addPaidPeriod({ proUntil, paidUntil }, period);
      if (index < nextIndex) continue;
      paidUntil = period.expiresAt;
      nextIndex++;
    }
    expect(proUntil).toEqual(getDay(nextIndex * 30 + 7));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a first purchase keeps exactly the unused reward days', () => {
  const property = fc.property(fc.nat(20), (purchaseDay) => {
    const account = { proUntil: addReferralReward(null, getDay(0)), paidUntil: null };
    const unusedDays = Math.max(7 - purchaseDay, 0);
    expect(addPaidPeriod(account, createPeriod(purchaseDay))).toEqual(
      getDay(purchaseDay + 30 + unusedDays),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

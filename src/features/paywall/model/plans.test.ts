import { BILLING_PLANS } from '../../../../dev/billingPlans';
import { getYearlySavingPercent } from './plans';

const [monthly, yearly] = [BILLING_PLANS[0]!, BILLING_PLANS[1]!];

test('rounds the saving down', () => {
  expect(getYearlySavingPercent([monthly, yearly])).toBe(49);
});

test('reports no saving when the yearly plan costs more', () => {
  expect(getYearlySavingPercent([monthly, { ...yearly, amount: 99 }])).toBe(0);
});

test('reports no saving without a monthly plan', () => {
  expect(getYearlySavingPercent([yearly])).toBe(0);
});

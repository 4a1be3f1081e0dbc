import { unavailableBilling } from './billing';

test('offers no plan', async () => {
  expect(await unavailableBilling.getPlans()).toEqual([]);
});

test('reports a purchase as unavailable', async () => {
  expect(await unavailableBilling.purchase('yearly')).toEqual({ outcome: 'unavailable' });
});

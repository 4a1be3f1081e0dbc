import fc from 'fast-check';

import { buildInterval } from '@test/fakeHealth';

import { countMinutes, countSteps, listSleepSessions } from './samples';

const OPTIONS = { seed: 20270119, numRuns: 200 };
const MINUTE_MS = 60_000;

const samplesArbitrary = fc.array(
  fc
    .tuple(fc.nat(300), fc.integer({ min: 1, max: 60 }), fc.nat(5000))
    .map(([startMinute, minutes, count]) => ({
      startMs: startMinute * MINUTE_MS,
      endMs: (startMinute + minutes) * MINUTE_MS,
      count,
      sourceId: 'phone',
    })),
  { maxLength: 12 },
);

const moveToWatch = (samples) => samples.map((sample) => ({ ...sample, sourceId: 'watch' }));
const sumCounts = (samples) => samples.reduce((total, { count }) => total + count, 0);

test('counts each covered minute once', () => {
  const property = fc.property(samplesArbitrary, (samples) => {
    const coveredMinutes = Array.from({ length: 360 }, (_, minute) => minute * MINUTE_MS).filter(
      (timeMs) => samples.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs),
    );
    expect(countMinutes(samples)).toBe(coveredMinutes.length);
  });
  fc.assert(property, OPTIONS);
});

test('a second source that repeats the steps adds none', () => {
  const property = fc.property(samplesArbitrary, (samples) => {
    expect(countSteps([...samples, ...moveToWatch(samples)])).toBe(sumCounts(samples));
  });
  fc.assert(property, OPTIONS);
});

test('the steps of two sources lie between the higher total and the sum', () => {
  const property = fc.property(samplesArbitrary, samplesArbitrary, (phone, watch) => {
    const stepCount = countSteps([...phone, ...moveToWatch(watch)]);
    expect(stepCount).toBeGreaterThanOrEqual(Math.max(sumCounts(phone), sumCounts(watch)));
    expect(stepCount).toBeLessThanOrEqual(sumCounts(phone) + sumCounts(watch));
  });
  fc.assert(property, OPTIONS);
});

test('adds the steps that two sources counted at different times', () => {
  const samples = [
    { ...buildInterval('08:00', '09:00'), count: 3000, sourceId: 'phone' },
    { ...buildInterval('09:00', '10:00'), count: 2000, sourceId: 'watch' },
  ];
  expect(countSteps(samples)).toBe(5000);
});

test('sleep that resumes within an hour is one session', () => {
  const sleep = [buildInterval('00:00', '03:00'), buildInterval('03:40', '07:00')];
  expect(listSleepSessions(sleep)).toMatchObject([buildInterval('00:00', '07:00')]);
});

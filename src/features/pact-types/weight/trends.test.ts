import fc from 'fast-check';

import { getChartAxis, getChartPoints } from './trends';

const DATES = ['2027-01-18', '2027-01-19', '2027-01-20'];

test('a line interpolates over a skipped date', () => {
  const weighIns = [
    { date: DATES[0], percent: -1 },
    { date: DATES[2], percent: -3 },
  ];
  expect(getChartPoints(weighIns, DATES)).toEqual([
    { percent: 0, isMeasured: false },
    { percent: -1, isMeasured: true },
    { percent: -2, isMeasured: false },
    { percent: -3, isMeasured: true },
  ]);
});

test('a line ends at the last weigh-in', () => {
  expect(getChartPoints([{ date: DATES[0], percent: -1 }], DATES)).toHaveLength(2);
});

test('the axis holds every percentage', () => {
  const percent = fc.integer({ min: -500, max: 500 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(percent), (percents) => {
      const { minPercent, stepPercent, sectionCount } = getChartAxis(percents);
      const maxPercent = minPercent + stepPercent * sectionCount;
      expect(percents.filter((value) => value < minPercent || value > maxPercent)).toEqual([]);
    }),
    { seed: 1 },
  );
});

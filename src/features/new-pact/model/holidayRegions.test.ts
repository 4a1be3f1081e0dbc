import { searchRegions } from './holidayRegions';

const REGIONS = [
  { code: 'AU', name: 'Australia' },
  { code: 'CI', name: 'Côte d’Ivoire' },
  { code: 'US', name: 'United States' },
];

test.each([
  ['', ['AU', 'CI', 'US']],
  [' STATES ', ['US']],
  ['cote', ['CI']],
  ['us', ['US', 'AU']],
  ['atlantis', []],
])('%j matches %j', (searchText, expectedCodes) => {
  expect(searchRegions(REGIONS, searchText).map(({ code }) => code)).toEqual(expectedCodes);
});

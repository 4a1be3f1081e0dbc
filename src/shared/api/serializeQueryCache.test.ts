import { MAX_CACHE_LENGTH, serializeQueryCache } from './serializeQueryCache';

function getSavedKeys(...queries) {
  const text = serializeQueryCache({ timestamp: 0, buster: '', clientState: { queries } });
  return JSON.parse(text).clientState.queries.map(({ queryKey }) => queryKey);
}

function buildQuery(queryKey, dataUpdatedAt, shareOfLimit) {
  return { queryKey, state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_LENGTH * shareOfLimit) } };
}

test('saves every query that fits', () => {
  expect(getSavedKeys(buildQuery('a', 1, 0.25), buildQuery('b', 2, 0.25))).toEqual(['a', 'b']);
});

test('leaves out the least recently updated query', () => {
  expect(getSavedKeys(buildQuery('a', 1, 0.75), buildQuery('b', 2, 0.75))).toEqual(['b']);
});

test('an oversized query does not displace older ones', () => {
  expect(getSavedKeys(buildQuery('a', 1, 0.25), buildQuery('b', 2, 1.5))).toEqual(['a']);
});

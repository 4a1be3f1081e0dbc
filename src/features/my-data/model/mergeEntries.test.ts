import fc from 'fast-check';

import { mergeEntries } from './mergeEntries';

const OPTIONS = { seed: 20270119, numRuns: 200 };
const RULES = { getKey: ({ key }) => key, getUpdatedAt: ({ updatedAt }) => updatedAt };

const instant = fc.nat(9).map((hour) => `2027-01-19T0${hour}:00:00.000Z`);
const entry = fc.record({ key: fc.constantFrom(...'abcde'), updatedAt: instant, value: fc.nat() });
const entries = fc.uniqueArray(entry, { selector: RULES.getKey });

const assertProperty = (predicate) =>
  fc.assert(fc.property(entries, entries, instant, predicate), OPTIONS);
const findEntry = (list, key) => list.find((candidate) => candidate.key === key);

test('an empty device receives every entry', () => {
  assertProperty((_current, imported) => {
    expect(mergeEntries(RULES, [], imported).entries).toEqual(imported);
  });
});

test('each key ends with its latest entry, and a tie keeps the current one', () => {
  assertProperty((current, imported) => {
    const merged = mergeEntries(RULES, current, imported).entries;
    const latestFirst = [...current, ...imported].sort((first, second) =>
      second.updatedAt.localeCompare(first.updatedAt),
    );
    for (const { key } of latestFirst) {
      expect(findEntry(merged, key)).toBe(findEntry(latestFirst, key));
    }
  });
});

test('a second import of the same entries changes nothing', () => {
  assertProperty((current, imported) => {
    const merged = mergeEntries(RULES, current, imported).entries;
    expect(mergeEntries(RULES, merged, imported)).toEqual({ entries: merged, importedCount: 0 });
  });
});

test('importedCount is the number of entries that came from the import', () => {
  assertProperty((current, imported) => {
    const result = mergeEntries(RULES, current, imported);
    expect(result.entries.filter((item) => imported.includes(item))).toHaveLength(
      result.importedCount,
    );
  });
});

test('only an entry saved after its deletion is restored', () => {
  assertProperty((_current, imported, deletedAt) => {
    const rules = { ...RULES, getDeletedAt: () => deletedAt };
    expect(mergeEntries(rules, [], imported).entries).toEqual(
      imported.filter(({ updatedAt }) => updatedAt > deletedAt),
    );
  });
});

test('an entry without a timestamp never replaces a current one', () => {
  assertProperty((current, imported) => {
    const merged = mergeEntries({ getKey: RULES.getKey }, current, imported).entries;
    expect(merged.slice(0, current.length)).toEqual(current);
  });
});

test('timestamps in different offsets are compared as instants', () => {
  const current = [{ key: 'a', updatedAt: '2027-01-19T02:00:00Z' }];
  const imported = [{ key: 'a', updatedAt: '2027-01-19T10:00:00+09:00' }];
  expect(mergeEntries(RULES, current, imported).entries).toEqual(current);
});

import { buildPickedFile } from '@test/fakeFiles';
import FIXTURE from '@test/fixtures/export-v1.json';

import { parseExportFile, readExportFile, serializeExportFile } from './exportFile';
import { describeImportError } from './ImportError';

const TEXT = JSON.stringify(FIXTURE, null, 2);

const getMessage = (file) =>
  readExportFile(file).catch((error) => describeImportError(error).message);

test('a parsed file serializes to the same document', () => {
  expect(JSON.parse(serializeExportFile(parseExportFile(TEXT), FIXTURE.server))).toEqual(FIXTURE);
});

test.each([
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['no white space', JSON.stringify(FIXTURE)],
  ['a byte-order mark', `\uFEFF${TEXT}`],
])('a file with %s parses the same', (_variant, text) => {
  expect(parseExportFile(text)).toEqual(parseExportFile(TEXT));
});

test.each([
  ['an empty file', '', 'cut short'],
  ['a truncated file', TEXT.slice(0, 500), 'cut short'],
  ['a file in UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').toString(), 'UTF-16'],
  ['JSON of another app', '{"version":1}', 'wasn’t exported from Pawpact'],
  ['JSON null', 'null', 'wasn’t exported from Pawpact'],
  ['a newer version', '{"format":"pawpact-export","version":2}', 'newer version'],
  ['a missing account', TEXT.replace('accountId', 'account'), '“accountId”'],
  ['a missing list', TEXT.replace('placePins', 'pins'), '“placePins”'],
  ['a mood of 6', TEXT.replace('"mood": 5', '"mood": 6'), 'Moods, entry 2: “mood”'],
  ['an impossible date', TEXT.replace('"2027-01-18"', '"2027-02-30"'), 'Moods, entry 3: “date”'],
  ['an unknown tag', TEXT.replace('poorSleep', 'chess'), 'Moods, entry 1: “tags”'],
  ['a weight of 0', TEXT.replace('80.5', '0'), 'Starting weights, entry 1: “weightKg”'],
  ['a currency symbol', TEXT.replace('USD', '$'), 'Daily savings, entry 1: “currencyCode”'],
  ['a latitude of 91', TEXT.replace('40.75318', '91'), 'Pinned places, entry 1: “latitude”'],
  ['a time of 25:00', TEXT.replace('21:30', '25:00'), 'Reminder settings, entry 2: “time”'],
])('the message for %s names the cause', async (_case, text, expectedText) => {
  expect(await getMessage(buildPickedFile(text))).toContain(expectedText);
});

test('a file over the limit is refused without being read', async () => {
  const file = buildPickedFile(TEXT, { sizeBytes: 25_000_001 });
  expect(await getMessage(file)).toContain('25 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

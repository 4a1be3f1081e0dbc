import { create as createQrCode } from 'qrcode';

import { buildQrGraphic } from './buildQrGraphic';

/** Encodes to 29 by 29 modules. */
const INVITE_URL = 'https://pawpact.example/join/K7M2QX';

test('leaves a quiet zone of 4 modules on each side', () => {
  expect(buildQrGraphic(INVITE_URL).viewBox).toBe('0 0 37 37');
});

test('draws a square at each dark module and nowhere else', () => {
  const { modules } = createQrCode(INVITE_URL);
  const { path } = buildQrGraphic(INVITE_URL);
  const indexes = [...Array(modules.size).keys()];
  const drawnRows = indexes.map((row) =>
    indexes.map((column) => path.includes(`M${column + 4} ${row + 4}h`)),
  );
  expect(drawnRows).toEqual(
    indexes.map((row) => indexes.map((column) => Boolean(modules.get(row, column)))),
  );
});

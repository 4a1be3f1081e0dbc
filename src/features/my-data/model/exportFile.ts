import { z } from 'zod/v3';

import type { PickedFile } from '@/shared/adapters/Files';

import type { DeviceDataKind, KindEntries } from './DeviceDataKind';
import { DEVICE_DATA_KINDS } from './deviceDataKinds';
import { ImportError } from './ImportError';

const FORMAT = 'pawpact-export';
const VERSION = 1;

export const MAX_FILE_MEGABYTES = 25;

export type ExportFile = { exportedAt: string; accountId: string; deviceData: KindEntries[] };

const formatSchema = z.object({ format: z.literal(FORMAT) });
const newerVersionSchema = z.object({ version: z.number().gt(VERSION) });
const fileSchema = z.object({
  version: z.literal(VERSION),
  exportedAt: z.string().datetime({ offset: true }),
  accountId: z.string(),
  device: z.record(z.string(), z.unknown()),
});

export function isOverSizeLimit(sizeBytes: number): boolean {
  return sizeBytes > MAX_FILE_MEGABYTES * 1_000_000;
}

export function serializeExportFile(
  { exportedAt, accountId, deviceData }: ExportFile,
  serverData: unknown,
): string {
  const device = Object.fromEntries(deviceData.map(({ kind, entries }) => [kind.name, entries]));
  const file = {
    format: FORMAT,
    version: VERSION,
    exportedAt,
    accountId,
    device,
    server: serverData,
  };
  return JSON.stringify(file, null, 2);
}

function parseJson(text: string): unknown {
  try {
    // JSON.parse refuses the byte-order mark that some editors add.
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    // UTF-16 and UTF-32, read as UTF-8, have NUL bytes beside each ASCII character.
    const isOtherEncoding = text.replaceAll('\0', '').includes(FORMAT) && !text.includes(FORMAT);
    throw new ImportError({ reason: isOtherEncoding ? 'notUtf8' : 'notJson' }, error);
  }
}

function parseEntries(kind: DeviceDataKind, value: unknown): object[] {
  const { data, error } = z.array(kind.schema).safeParse(value);
  if (data) return data;
  const [index, ...fieldPath] = error.issues[0]?.path ?? [];
  if (typeof index !== 'number') {
    throw new ImportError({ reason: 'invalidField', field: kind.name }, error);
  }
  const field = fieldPath.filter((key) => typeof key === 'string').at(-1) ?? kind.name;
  throw new ImportError({ reason: 'invalidEntry', kind, position: index + 1, field }, error);
}

/** Validates everything that an import uses, and throws an `ImportError` for the first fault. */
export function parseExportFile(text: string): ExportFile {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new ImportError({ reason: 'notPawpact' });
  if (newerVersionSchema.safeParse(json).success) throw new ImportError({ reason: 'newerVersion' });

  const { data, error } = fileSchema.safeParse(json);
  if (!data) {
    throw new ImportError(
      { reason: 'invalidField', field: String(error.issues[0]?.path[0]) },
      error,
    );
  }
  const { exportedAt, accountId, device } = data;
  const deviceData = DEVICE_DATA_KINDS.map((kind) => ({
    kind,
    entries: parseEntries(kind, device[kind.name]),
  }));
  return { exportedAt, accountId, deviceData };
}

export async function readExportFile({ sizeBytes, readText }: PickedFile): Promise<ExportFile> {
  if (isOverSizeLimit(sizeBytes)) {
    throw new ImportError({ reason: 'tooLarge', maxMegabytes: MAX_FILE_MEGABYTES });
  }
  return parseExportFile(await readText());
}

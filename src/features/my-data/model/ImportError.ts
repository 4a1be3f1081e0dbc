import { t } from '@/shared/i18n/i18n';

import type { DeviceDataKind } from './DeviceDataKind';

type ImportFailure =
  | { reason: 'tooLarge'; maxMegabytes: number }
  | { reason: 'invalidEntry'; kind: DeviceDataKind; position: number; field: string }
  | { reason: 'invalidField'; field: string }
  | {
      reason:
        'notJson' | 'notUtf8' | 'notPawpact' | 'newerVersion' | 'saveFailed' | 'rollbackFailed';
    };

export class ImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    cause?: unknown,
  ) {
    super(`The import failed with the reason ${failure.reason}.`, { cause });
    this.name = 'ImportError';
  }
}

/** Any other error than an `ImportError` comes from picking or reading, before the first write. */
export function describeImportError(error: Error): { title: string; message: string } {
  if (!(error instanceof ImportError)) {
    return t('myData.failures.unreadable', { returnObjects: true });
  }
  const { failure } = error;
  const values =
    failure.reason === 'invalidEntry'
      ? { ...failure, kind: t(`myData.kinds.${failure.kind.name}`) }
      : failure;
  return {
    title: t(`myData.failures.${failure.reason}.title`),
    message: t(`myData.failures.${failure.reason}.message`, { replace: values }),
  };
}

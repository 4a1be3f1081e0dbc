// Metro resolves platformAdapters.android.ts on Android, so each bundle holds only its own libraries.
import type { Adapters } from '@/shared/adapters/Adapters';

import { healthKit } from './health/healthKit';

export const platformAdapters: Pick<Adapters, 'health'> = { health: healthKit };

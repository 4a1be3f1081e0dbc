import type { Adapters } from '@/shared/adapters/Adapters';

import { healthConnect } from './health/healthConnect';

export const platformAdapters: Pick<Adapters, 'health'> = { health: healthConnect };

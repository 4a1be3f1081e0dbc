import type { Schemas } from '@/shared/api/types';

export type Builder<Name extends keyof Schemas> = (
  overrides?: Partial<Schemas[Name]>,
) => Schemas[Name];

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { createUserStore } from '@/shared/storage/createUserStore';

import type { WeightUnit } from './weights';

const POUND_REGION_CODES = ['US', 'LR', 'MM'];

/** Null until the user has chosen. */
export const weightUnitStore = createUserStore<WeightUnit | null>('weightUnit', null);

export function useWeightUnit(): WeightUnit {
  const regionCode = useAdapters().locale.getRegionCode();
  const regionUnit = regionCode && POUND_REGION_CODES.includes(regionCode) ? 'lb' : 'kg';
  return weightUnitStore.useValue() ?? regionUnit;
}

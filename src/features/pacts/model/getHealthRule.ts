import type { HealthRule } from '@/features/health/model/HealthRule';
import { getPactType } from '@/features/pact-types/pactTypes';
import type { Habit } from '@/shared/api/types';

/** Null for a habit that health data cannot prove. */
export function getHealthRule(habit: Habit): HealthRule | null {
  return getPactType(habit.type).getHealthRule?.(habit) ?? null;
}

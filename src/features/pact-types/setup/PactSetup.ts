import type { Terms } from '@/shared/api/types';

import type { HabitOf, PactType } from '../PactTypeDefinition';

/** What the New Pact chat needs to know about a pact type. */
export type PactSetup<Type extends PactType> = {
  suggestion: Pick<Terms, 'days'> & { habit: HabitOf<Type> };
};

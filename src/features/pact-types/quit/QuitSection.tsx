import type { ReactNode } from 'react';

import { SavingsCard } from '@/features/savings/ui/SavingsCard';

import type { DetailSectionProps } from '../PactTypeDefinition';

export function QuitSection({ detail }: DetailSectionProps<'quit'>): ReactNode {
  return <SavingsCard detail={detail} />;
}

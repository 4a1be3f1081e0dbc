import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { User } from '@/shared/api/types';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';

type Props = { title: string; query: UseQueryResult<User> };

export function EditorFallback({ title, query }: Props): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<Skeleton height={52} />} />
      </ScrollContent>
    </Screen>
  );
}

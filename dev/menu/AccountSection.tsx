import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useSignIn } from '@/features/session/model/useSignIn';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

import { createDemoSession, fetchDemoAccounts } from '../devApi';
import { fillDemoMoods } from '../fillDemoMoods';

type Props = { onSignedIn: () => void };

export function AccountSection({ onSignedIn }: Props): ReactNode {
  const { clock, locale } = useAdapters();
  const signIn = useSignIn();
  const accountsQuery = useQuery({ queryKey: ['dev', 'accounts'], queryFn: fetchDemoAccounts });
  const { mutate: signInAs } = useMutation({
    mutationFn: async (email: string) => {
      const session = await createDemoSession(email, locale.getTimeZone());
      await fillDemoMoods(session.user.id, clock.getNow());
      await signIn(session);
    },
    onSuccess: onSignedIn,
  });

  return (
    <Section title="Sign in as">
      {accountsQuery.data ? (
        <RowGroup>
          {accountsQuery.data.map(({ email, displayName, species, description }) => (
            <ListRow
              key={email}
              title={displayName}
              caption={description}
              leading={<PetAvatar species={species} size={40} />}
              onPress={() => signInAs(email)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={accountsQuery} size="section" skeleton={<ActivityIndicator />} />
      )}
    </Section>
  );
}

import type { ReactNode } from 'react';

import { RefusedCheckIns } from '@/features/check-ins/ui/RefusedCheckIns';
import { FirstPactPrompt } from '@/features/pacts/ui/FirstPactPrompt';
import type { Home } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';

import { groupHomePacts } from '../model/groupHomePacts';
import { HomeBanners } from './HomeBanners';
import { HomePactCard } from './HomePactCard';
import { PetHero } from './PetHero';

type Props = { home: Home };

export function HomeContent({ home }: Props): ReactNode {
  const now = useNow();
  const { duePacts, otherPacts } = groupHomePacts(home.pacts, now);
  const hasPacts = home.pacts.length > 0;
  const dueCount = duePacts.length;
  const keptCount = duePacts.filter(({ state }) => state === 'kept').length;

  return (
    <>
      <PetHero home={home} now={now} />
      <RefusedCheckIns />
      <HomeBanners home={home} now={now} />
      {hasPacts ? (
        <Section
          size="large"
          title={t('home.today')}
          caption={dueCount > 0 ? t('home.keptCount', { keptCount, dueCount }) : undefined}
        >
          {dueCount === 0 && <Notice icon="cafe-outline" text={t('home.nothingDue')} />}
          {duePacts.map(({ pact }) => (
            <HomePactCard key={pact.id} pact={pact} now={now} />
          ))}
        </Section>
      ) : (
        <FirstPactPrompt size="section" />
      )}
      {otherPacts.length > 0 && (
        <Section title={t('home.otherPacts')}>
          {otherPacts.map((pact) => (
            <HomePactCard key={pact.id} pact={pact} now={now} />
          ))}
        </Section>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MyDataSection } from '@/features/my-data/ui/MyDataSection';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { TreatListRow } from '@/features/treats/ui/TreatListRow';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { AboutSection } from './ui/AboutSection';
import { AccountSection } from './ui/AccountSection';
import { AppVersion } from './ui/AppVersion';
import { ProfileCard } from './ui/ProfileCard';
import { ProfileSection } from './ui/ProfileSection';
import { ProSection } from './ui/ProSection';
import { SafetySection } from './ui/SafetySection';

function ProfileSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={112} />
      <Skeleton height={66} />
      <Skeleton height={196} />
    </Column>
  );
}

export function MeScreen(): ReactNode {
  const query = useCurrentUser();
  const user = query.data;

  return (
    <Screen header={<Header navigation="none" title={t('shell.tabs.me')} />}>
      <ScrollContent onRefresh={query.refetch} contentContainerStyle={styles.content}>
        {user ? (
          <>
            <ProfileCard user={user} />
            <TreatListRow />
            <ProSection user={user} />
            <ProfileSection user={user} />
          </>
        ) : (
          <QueryFallback query={query} size="section" skeleton={<ProfileSkeleton />} />
        )}
        <SafetySection />
        <MyDataSection />
        <AboutSection />
        <AccountSection />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
});

import type { ReactNode } from 'react';

import { ApiError } from '@/shared/api/ApiError';
import { useConnectivity } from '@/shared/api/connectivity';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useDeviceDataCounts } from './model/useDeviceDataCounts';
import { useExport } from './model/useExport';
import { useTemporaryFileCleanup } from './model/useTemporaryFileCleanup';
import { KindCountList } from './ui/KindCountList';

function ExportPanel(): ReactNode {
  const { mutate, error, isPending } = useExport();
  // Not `useIsOffline`, so that a request that timed out can be retried.
  const isOffline = useConnectivity((state) => !state.isDeviceOnline);
  const errorText = error instanceof ApiError ? getErrorMessage(error) : t('myData.export.failed');
  return (
    <BottomPanel>
      <Column gap="md" aria-live="polite">
        {isOffline && <Notice icon="cloud-offline" text={t('myData.export.offline')} />}
        {!isOffline && error && <Notice icon="alert-circle" tone="danger" text={errorText} />}
        {!isOffline && (
          <Notice icon="lock-closed" tone="warning" text={t('myData.export.warning')} />
        )}
        <Button
          title={t('myData.export.action')}
          icon="share-outline"
          isDisabled={isOffline}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      </Column>
    </BottomPanel>
  );
}

export function ExportScreen(): ReactNode {
  const counts = useDeviceDataCounts();
  useTemporaryFileCleanup();
  return (
    <Screen
      header={<Header title={t('myData.export.title')} />}
      footer={<ExportPanel />}
      hidesOfflineBanner
    >
      <ScrollContent>
        <Text tone="neutral">{t('myData.export.introduction')}</Text>
        <Card isFlush>
          <ListRow
            {...t('myData.export.account', { returnObjects: true })}
            leading={<IconTile icon="paw" />}
          />
        </Card>
        <Section title={t('myData.export.device')}>
          {counts === undefined && <Skeleton height={340} />}
          {counts === null && (
            <Notice icon="alert-circle" tone="danger" text={t('myData.export.unreadable')} />
          )}
          {counts && <KindCountList counts={counts} />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

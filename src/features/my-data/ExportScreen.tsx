import type { ReactNode } from 'react';

import { useConnectivity } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Card } from '@/shared/ui/Card';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { Header } from '@/shared/ui/Header';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { useDeviceDataCounts } from './model/useDeviceDataCounts';
import { useExport } from './model/useExport';
import { useTemporaryFileCleanup } from './model/useTemporaryFileCleanup';
import { KindCountList } from './ui/KindCountList';

export function ExportScreen(): ReactNode {
  const counts = useDeviceDataCounts();
  const { mutate: exportData, data: result, reset, isPending } = useExport();
  // Not `useIsOffline`, so that a request that timed out can be retried.
  const isOffline = useConnectivity((state) => !state.isDeviceOnline);
  useTemporaryFileCleanup();

  const exportButton = {
    title: t('myData.export.action'),
    icon: 'share-outline',
    isDisabled: isOffline,
    isLoading: isPending,
    onPress: () => exportData('all'),
  } as const;

  return (
    <Screen
      header={<Header title={t('myData.export.title')} />}
      footer={<ActionBar primary={exportButton} />}
      hidesOfflineBanner
    >
      <ScrollContent>
        <Text tone="neutral">{t('myData.export.introduction')}</Text>
        {isOffline ? (
          <Notice icon="cloud-offline" text={t('myData.export.offline')} />
        ) : (
          <Notice icon="lock-closed" tone="warning" text={t('myData.export.warning')} />
        )}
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
      {result?.isImportable === false && (
        <ConfirmSheet
          {...t('myData.export.tooLarge', { returnObjects: true })}
          onConfirm={() => exportData('device')}
          onClose={reset}
        />
      )}
    </Screen>
  );
}

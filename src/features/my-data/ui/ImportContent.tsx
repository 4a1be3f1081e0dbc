import type { ReactNode } from 'react';

import { EffectList } from '@/shared/ui/EffectList';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';

import { MAX_FILE_MEGABYTES } from '../model/exportFile';
import { describeImportError } from '../model/ImportError';
import type { ImportPreview, ImportState } from '../model/useImport';
import { KindCountList } from './KindCountList';

function Introduction(): ReactNode {
  const fileText = t('myData.import.steps.file', { maxMegabytes: MAX_FILE_MEGABYTES });
  return (
    <>
      <EmptyState
        size="section"
        illustration="mail"
        {...t('myData.import.introduction', { returnObjects: true })}
      />
      <Card>
        <EffectList
          tone="brand"
          effects={[
            { icon: 'document-text', text: fileText },
            { icon: 'eye', text: t('myData.import.steps.preview') },
            { icon: 'shield-checkmark', text: t('myData.import.steps.merge') },
            { icon: 'cloud-done', text: t('myData.import.steps.account') },
          ]}
        />
      </Card>
    </>
  );
}

function Preview({ preview }: { preview: ImportPreview }): ReactNode {
  const { importedCounts, skippedCount } = preview.summary;
  const date = formatDate(preview.file.exportedAt, 'd MMMM yyyy');
  const emptyReason = skippedCount > 0 ? 'upToDate' : 'emptyFile';
  return (
    <>
      <Card isFlush>
        <ListRow
          title={preview.fileName}
          caption={t('myData.import.exportedOn', { date })}
          leading={<IconTile icon="document-text" />}
        />
      </Card>
      {preview.isOtherAccount && (
        <Notice icon="person-circle" tone="warning" text={t('myData.import.otherAccount')} />
      )}
      {importedCounts.length > 0 ? (
        <Section title={t('myData.import.toAdd')}>
          <KindCountList counts={importedCounts} />
          {skippedCount > 0 && (
            <Notice
              icon="shield-checkmark"
              text={t('myData.import.skipped', { count: skippedCount })}
            />
          )}
        </Section>
      ) : (
        <EmptyState
          illustration="search"
          {...t(`myData.import.${emptyReason}`, { returnObjects: true })}
        />
      )}
    </>
  );
}

export function ImportContent({ state }: { state: ImportState }): ReactNode {
  switch (state.step) {
    case 'start':
      return <Introduction />;
    case 'preview':
      return <Preview preview={state.preview} />;
    case 'failed':
      return <EmptyState illustration="error" {...describeImportError(state.error)} />;
    case 'done':
      return (
        <>
          <EmptyState
            size="section"
            illustration="shield"
            {...t('myData.import.done', { returnObjects: true })}
          />
          <KindCountList counts={state.summary.importedCounts} />
        </>
      );
  }
}

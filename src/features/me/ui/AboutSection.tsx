import type { ReactNode } from 'react';

import { useOpenLegalPage } from '@/features/legal/model/useOpenLegalPage';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

const LEGAL_ROWS = [
  { page: 'terms', icon: 'document-text', tone: 'violet' },
  { page: 'privacy', icon: 'lock-closed', tone: 'teal' },
  { page: 'contact', icon: 'mail', tone: 'brand' },
] as const;

export function AboutSection(): ReactNode {
  const openLegalPage = useOpenLegalPage();
  return (
    <Section title={t('me.about.title')}>
      <RowGroup>
        {LEGAL_ROWS.map(({ page, icon, tone }) => (
          <ListRow
            key={page}
            title={t(`me.about.${page}.title`)}
            caption={t(`me.about.${page}.caption`)}
            leading={<IconTile icon={icon} tone={tone} />}
            actionIcon="open-outline"
            onPress={() => openLegalPage(page)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

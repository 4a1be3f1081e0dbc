import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/features/billing/model/useIsPro';
import { LockedRow } from '@/features/insights/ui/LockedRow';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

type Props = { month: string };

export function InsightRows({ month }: Props): ReactNode {
  const isPro = useIsPro();
  const entries = [
    {
      benefit: 'reports',
      href: `/report/${month}`,
      title: t('reports.entryTitle', { month: formatDate(month, 'MMMM') }),
      caption: t('reports.entryCaption'),
      leading: <IconTile icon="stats-chart" tone="info" />,
    },
    {
      benefit: 'moodClues',
      href: '/mood-clues',
      title: t('moodClues.title'),
      caption: t('moodClues.entryCaption'),
      leading: <IconTile icon="bulb" tone="violet" />,
    },
  ] as const;

  return (
    <RowGroup>
      {entries.map(({ benefit, href, ...rowProps }) =>
        isPro ? (
          <ListRow key={benefit} {...rowProps} onPress={() => router.push(href)} />
        ) : (
          <LockedRow key={benefit} {...rowProps} benefit={benefit} />
        ),
      )}
    </RowGroup>
  );
}

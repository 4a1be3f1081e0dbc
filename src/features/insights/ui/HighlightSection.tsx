import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import type { MonthReport } from '../api/insightsApi';
import { listHighlights } from '../model/describeReport';

type Props = { report: MonthReport };

export function HighlightSection({ report }: Props): ReactNode {
  const highlights = listHighlights(report);
  if (highlights.length === 0) return null;
  return (
    <Section title={t('reports.highlights.title')}>
      <Card>
        {highlights.map(({ icon, text }) => (
          <AdaptiveRow key={icon} leading={<IconTile icon={icon} size={36} />}>
            <Text>{text}</Text>
          </AdaptiveRow>
        ))}
      </Card>
    </Section>
  );
}

import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Section } from '@/shared/ui/Section';
import { Column, Row } from '@/shared/ui/Stack';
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
          <Row key={icon} gap="md">
            <IconTile icon={icon} size={36} />
            <Column fill>
              <Text>{text}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

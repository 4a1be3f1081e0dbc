import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { request: Schemas['DayOffRequest'] };

export function DayOffSubject({ request: { dates, outcome } }: Props): ReactNode {
  const tone = outcome === 'declined' ? 'neutral' : 'teal';
  return (
    <Card>
      <AdaptiveRow leading={<IconTile icon="bed" tone={tone} size={48} />}>
        <Column gap="sm">
          <Text variant="label">{t(`dayOff.subject.${outcome}`, { count: dates.length })}</Text>
          <Row wrap gap="xs">
            {dates.map((date) => (
              <Pill key={date} tone={tone} text={formatDate(date)} />
            ))}
          </Row>
        </Column>
      </AdaptiveRow>
    </Card>
  );
}

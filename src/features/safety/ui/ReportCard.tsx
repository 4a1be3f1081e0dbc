import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { report: Schemas['Report'] };

export function ReportCard({ report }: Props): ReactNode {
  const { person, subjectType, reason, details, createdAt } = report;
  return (
    <Card accessible>
      <Row gap="md">
        <PetAvatar species={person?.species ?? null} size={40} />
        <Column fill>
          <Text variant="label">{getPersonName(person, null)}</Text>
          <Text variant="caption" tone="neutral">
            {t(`safety.reportList.sent.${subjectType}`, {
              date: formatDate(createdAt, 'd MMM yyyy'),
            })}
          </Text>
        </Column>
      </Row>
      <Row>
        <Pill icon="flag" tone="warning" text={t(`safety.reasons.${reason}`)} />
      </Row>
      {details !== '' && <Text>{details}</Text>}
    </Card>
  );
}

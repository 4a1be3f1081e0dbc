import type { ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Day } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Skeleton } from '@/shared/ui/Skeleton';
import { showErrorToast } from '@/shared/ui/toast';

import type { HealthResult, HealthRule } from '../model/HealthRule';
import { useHealthQuery } from '../model/useHealthQuery';
import { FindingCard } from './FindingCard';

type Props = {
  pactId: string;
  rule: HealthRule;
  day: Day;
  /** True once the window has closed, when no manual check-in is left. */
  isLate: boolean;
  onAccept: (result: HealthResult) => void;
  /** Drawn above a finding that can be checked in. */
  children?: ReactNode;
};

/** Offers to fill in a check-in from health data, or says why it cannot. */
export function HealthOffer({ pactId, rule, day, isLate, onAccept, children }: Props): ReactNode {
  const { name, openSettings } = useAdapters().health;
  const query = useHealthQuery(['finding', pactId, day.date], (health) =>
    rule.readFinding(health, day),
  );
  const settingsAction = {
    title: t('common.settings'),
    onPress: () => void openSettings().catch(showErrorToast),
  };
  const addManualHint = (reason: string): string =>
    isLate ? reason : t('health.withManualHint', { reason });

  if (query.isPending) return <Skeleton height={66} />;
  if (query.data) {
    return (
      <>
        {query.data.result && children}
        <FindingCard finding={query.data} isPrimary={isLate} onAccept={onAccept} />
      </>
    );
  }

  switch (query.permission) {
    case undefined:
      return (
        <Notice
          icon="heart-outline"
          text={addManualHint(t('health.readFailed', { name }))}
          action={{ title: t('common.retry'), onPress: query.refetch }}
        />
      );
    case 'undetermined':
      return (
        <Card isFlush>
          <ListRow
            leading={<IconTile icon="heart" tone="teal" />}
            title={t('health.fillIn', { name })}
            caption={t(`health.${rule.subject}.purpose`)}
            onPress={query.requestPermission}
          />
        </Card>
      );
    case 'unavailable':
      return (
        <Notice icon="heart-outline" text={addManualHint(t('health.unavailable', { name }))} />
      );
    case 'denied':
      return (
        <Notice
          icon="heart-outline"
          text={addManualHint(t('health.denied', { name }))}
          action={settingsAction}
        />
      );
    case 'granted':
    case 'undisclosed':
      return (
        <Notice
          icon="heart-outline"
          text={t(`health.${rule.subject}.empty`, { name })}
          action={settingsAction}
        />
      );
  }
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';

import { useRequestableDates } from '../model/useRequestableDates';

type Props = {
  pactId: string;
  /** The first of these that can be requested starts selected. Without one there is no button. */
  dates: readonly string[];
  onNavigate: () => void;
};

export function DayOffButton({ pactId, dates, onNavigate }: Props): ReactNode {
  const date = useRequestableDates(pactId).find((candidate) => dates.includes(candidate));
  if (date === undefined) return null;

  function openForm(): void {
    onNavigate();
    router.push(`/pact/${pactId}/day-off?date=${date}`);
  }

  return <Button icon="bed-outline" title={t('dayOff.action')} onPress={openForm} />;
}

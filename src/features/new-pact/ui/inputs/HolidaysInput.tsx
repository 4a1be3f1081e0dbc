import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { OptionCard } from '@/features/pact-types/setup/OptionCard';
import type { AnswerInputProps } from '@/features/pact-types/setup/PactSetup';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import { holidayRegionsQuery, type HolidayRegion } from '../../model/holidayRegions';
import { RegionSheet } from './RegionSheet';

export function HolidaysInput({ draft, onAnswer }: AnswerInputProps): ReactNode {
  const { locale } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const defaultCode = draft.holidayRegion ?? locale.getRegionCode();
  const defaultRegion = useQuery(holidayRegionsQuery).data?.find(
    ({ code }) => code === defaultCode,
  );

  function selectRegion({ code, name }: HolidayRegion): void {
    onAnswer({ holidayRegion: code, holidayRegionName: name });
  }

  return (
    <Column gap="sm">
      <OptionCard
        icon="cafe"
        tone="teal"
        title={t('newPact.holidays.off')}
        caption={defaultRegion?.name ?? t('newPact.holidays.offCaption')}
        onPress={() => (defaultRegion ? selectRegion(defaultRegion) : setIsSheetOpen(true))}
      />
      <OptionCard
        icon="flame"
        title={t('newPact.holidays.normal')}
        caption={t('newPact.holidays.normalCaption')}
        onPress={() => onAnswer({ holidayRegion: null })}
      />
      <Button
        title={t('newPact.holidays.changeRegion')}
        icon="globe-outline"
        variant="plain"
        size="medium"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RegionSheet onSelect={selectRegion} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

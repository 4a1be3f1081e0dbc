import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Skeleton } from '@/shared/ui/Skeleton';
import { TextField } from '@/shared/ui/TextField';

import { holidayRegionsQuery, searchRegions, type HolidayRegion } from '../../model/holidayRegions';

type Props = { onSelect: (region: HolidayRegion) => void; onClose: () => void };

export function RegionSheet({ onSelect, onClose }: Props): ReactNode {
  const query = useQuery(holidayRegionsQuery);
  const [searchText, setSearchText] = useState('');
  // The sheet fits its content, so without a minimum it would resize on every keystroke.
  const minHeight = useWindowDimensions().height;
  const regions = query.data && searchRegions(query.data, searchText);
  return (
    <Sheet
      title={t('newPact.holidays.regionTitle')}
      subtitle={t('newPact.holidays.regionSubtitle')}
      onClose={onClose}
    >
      <TextField
        label={t('newPact.holidays.searchLabel')}
        placeholder={t('newPact.holidays.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View style={{ minHeight }}>
        {!regions && (
          <QueryFallback query={query} size="section" skeleton={<Skeleton height={320} />} />
        )}
        {regions?.length === 0 && (
          <EmptyState
            size="section"
            illustration="search"
            title={t('newPact.holidays.noMatchTitle')}
            message={t('newPact.holidays.noMatchMessage')}
          />
        )}
        {regions && regions.length > 0 && (
          <RowGroup>
            {regions.map((region) => (
              <ListRow key={region.code} title={region.name} onPress={() => onSelect(region)} />
            ))}
          </RowGroup>
        )}
      </View>
    </Sheet>
  );
}

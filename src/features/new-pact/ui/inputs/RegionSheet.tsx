import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { getFlagEmoji } from '@/shared/text/getFlagEmoji';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

import { holidayRegionsQuery, searchRegions, type HolidayRegion } from '../../model/holidayRegions';

type Props = { onSelect: (region: HolidayRegion) => void; onClose: () => void };

/** There are about 200 regions, and a sheet mounts all of its rows. */
const MAX_ROW_COUNT = 20;

/**
 * Holds the search text inside the sheet. A sheet renders its children one commit late, so state
 * held outside it would reset the native field on each keystroke.
 */
function RegionSearch({ onSelect }: Pick<Props, 'onSelect'>): ReactNode {
  const query = useQuery(holidayRegionsQuery);
  const [searchText, setSearchText] = useState('');
  // The sheet fits its content, so without a minimum it would resize on every keystroke.
  const minHeight = useWindowDimensions().height;
  const regions = query.data && searchRegions(query.data, searchText);
  return (
    <>
      <TextField
        label={t('newPact.holidays.searchLabel')}
        placeholder={t('newPact.holidays.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <Column gap="md" style={{ minHeight }}>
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
            {regions.slice(0, MAX_ROW_COUNT).map((region) => (
              <ListRow
                key={region.code}
                leading={<Text variant="title">{getFlagEmoji(region.code)}</Text>}
                title={region.name}
                onPress={() => onSelect(region)}
              />
            ))}
          </RowGroup>
        )}
        {regions && regions.length > MAX_ROW_COUNT && (
          <Text tone="neutral" align="center">
            {t('newPact.holidays.moreRegions', { count: regions.length - MAX_ROW_COUNT })}
          </Text>
        )}
      </Column>
    </>
  );
}

export function RegionSheet({ onSelect, onClose }: Props): ReactNode {
  return (
    <Sheet
      title={t('newPact.holidays.regionTitle')}
      subtitle={t('newPact.holidays.regionSubtitle')}
      onClose={onClose}
    >
      <RegionSearch onSelect={onSelect} />
    </Sheet>
  );
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Banner } from '@/shared/ui/Banner';
import { Icon } from '@/shared/ui/Icon';

import { filterTreats } from '../model/groupTreats';
import { treatsQuery } from '../model/treatsQuery';

type Props = { style?: StyleProp<ViewStyle> };

/** Renders nothing unless a treat is open. */
export function TreatBanner({ style }: Props): ReactNode {
  const { tones } = useTheme();
  const treats = useInfiniteQuery(treatsQuery).data ?? [];
  const owedCount = filterTreats(treats, 'owed').length;
  const count = owedCount + filterTreats(treats, 'owing').length;
  if (count === 0) return null;

  const direction = owedCount > 0 ? 'owed' : 'owing';
  const isMixed = owedCount > 0 && owedCount < count;
  return (
    <View style={style}>
      <Banner
        leading={<Icon name="restaurant" color={tones.brand.graphic} />}
        text={t(`treats.banner.${isMixed ? 'both' : direction}`, { count })}
        actionTitle={t('treats.banner.action')}
        onPress={() => router.push('/treats')}
      />
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from '@/features/pacts/model/gridRows';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Text } from '@/shared/ui/Text';

import type { GridHeading } from '../model/useGridHeading';

type Props = { row: GridRow; name: string; layout: GridHeading['layout'] };

/** A screen reader hears the member's totals here, before the seven days. */
export const GridRowHeading = memo(function GridRowHeading({
  row,
  name,
  layout,
}: Props): ReactNode {
  const isNameBelowAvatar = layout === 'belowAvatar';
  const { person, hasLeft, keptCount, missCount } = row;
  const labelKey = hasLeft ? 'pactDetail.grid.formerRow' : 'pactDetail.grid.row';
  return (
    <View
      accessible
      role="img"
      aria-label={t(labelKey, { name, keptCount, missCount })}
      style={isNameBelowAvatar ? styles.narrow : styles.wide}
    >
      <PetAvatar species={person?.species ?? null} size={24} isMuted={hasLeft} />
      <View style={styles.name}>
        <Text
          variant={layout === 'stacked' ? 'bodyStrong' : 'captionStrong'}
          tone={hasLeft ? 'neutral' : undefined}
          numberOfLines={layout === 'stacked' ? 2 : 1}
        >
          {name}
        </Text>
        {hasLeft && (
          <Text variant="caption" tone="neutral" align={isNameBelowAvatar ? 'center' : undefined}>
            {t('pactDetail.grid.hasLeft')}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: 10 },
  narrow: { alignItems: 'center', paddingLeft: 2, paddingVertical: space.xs },
  name: { flexShrink: 1, maxWidth: '100%' },
});

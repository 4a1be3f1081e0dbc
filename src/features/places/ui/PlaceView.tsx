import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { PlaceMapProps } from '@/shared/adapters/PlaceMap';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { ARRIVAL_RADIUS_METERS } from '../model/checkArrival';
import { PlaceGrid } from './PlaceGrid';

type Props = Pick<PlaceMapProps, 'center' | 'pin' | 'onPinChange'> & {
  height: number;
  /** Shown on the grid while it has no centre. */
  emptyText: string;
};

/** The street map, or the plain grid when the map is not configured or fails. */
export function PlaceView({ height, emptyText, ...placeProps }: Props): ReactNode {
  const { PlaceMap } = useAdapters();
  const { tones } = useTheme();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { center } = placeProps;

  const handleMapError = useCallback(() => setHasMapFailed(true), []);

  return (
    <View style={[styles.frame, { height, backgroundColor: tones.teal.fill }]}>
      {PlaceMap && !hasMapFailed ? (
        <PlaceMap {...placeProps} radiusMeters={ARRIVAL_RADIUS_METERS} onError={handleMapError} />
      ) : (
        <>
          <PlaceGrid {...placeProps} radiusMeters={ARRIVAL_RADIUS_METERS} />
          {!center && (
            <Column gap="xs" style={styles.empty}>
              <Icon name="location" size={32} color={tones.teal.graphic} />
              <Text variant="bodyStrong" tone="teal" align="center">
                {emptyText}
              </Text>
            </Column>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', justifyContent: 'center' },
  empty: { alignItems: 'center', paddingHorizontal: space.xxl },
});

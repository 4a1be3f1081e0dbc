import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { formatDistance } from '../model/distance';
import { CELL_SIZE } from './GridDrawing';

export function GridScale({ cellMeters }: { cellMeters: number }): ReactNode {
  const { tones } = useTheme();
  const distance = formatDistance(cellMeters);
  return (
    <Column accessible aria-label={t('places.grid.scale', { distance })} style={styles.scale}>
      <Text variant="captionStrong" tone="teal">
        {distance}
      </Text>
      <View style={[styles.scaleBar, { borderColor: tones.teal.text }]} />
    </Column>
  );
}

type ZoomProps = { level: number; maxLevel: number; onChange: (level: number) => void };

export function GridZoom({ level, maxLevel, onChange }: ZoomProps): ReactNode {
  return (
    <Card isFlush style={styles.zoom}>
      <IconButton
        icon="add"
        label={t('places.grid.zoomIn')}
        isDisabled={level === maxLevel}
        onPress={() => onChange(level + 1)}
      />
      <IconButton
        icon="remove"
        label={t('places.grid.zoomOut')}
        isDisabled={level === 0}
        onPress={() => onChange(level - 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.md, bottom: space.md, pointerEvents: 'none' },
  scaleBar: { width: CELL_SIZE, height: 6, borderWidth: 2, borderTopWidth: 0 },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
});

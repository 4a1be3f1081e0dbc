import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StepHeading } from '@/features/session/ui/StepHeading';
import { artColors } from '@/shared/art/artColors';
import { GUTTER, radius, space } from '@/shared/theme/metrics';
import { Column } from '@/shared/ui/Stack';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { CenteredArt } from './CenteredArt';

const MAX_STAGE_SIZE = 320;
const MAX_STAGE_HEIGHT_RATIO = 0.34;
const ART_SIZE_RATIO = 0.75;

type Props = { title: string; message: string; renderArt: (size: number) => ReactNode };

/** The layout that the egg and the hatched pet share, so the picture stays in place between them. */
export function HatchStage({ title, message, renderArt }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const stageSize = Math.min(MAX_STAGE_SIZE, width - 2 * GUTTER, height * MAX_STAGE_HEIGHT_RATIO);
  useAnnouncement(title);
  return (
    <CenteredArt>
      <View style={[styles.stage, { width: stageSize, height: stageSize }]}>
        <View style={styles.halo} />
        <View style={[styles.halo, styles.innerHalo]} />
        {renderArt(stageSize * ART_SIZE_RATIO)}
      </View>
      <Column style={styles.heading}>
        <StepHeading title={title} message={message} align="center" />
      </Column>
    </CenteredArt>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.full,
    backgroundColor: artColors.coral,
    opacity: 0.2,
  },
  innerHalo: { transform: [{ scale: 0.78 }] },
  // The height fits two lines of both texts, so a longer heading does not move the picture.
  heading: { alignSelf: 'stretch', minHeight: 124, marginTop: space.xl },
});

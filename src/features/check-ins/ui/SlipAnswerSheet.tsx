import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetSummary } from '@/features/pet/model/petQueries';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { pactTitle: string; onClose: () => void };

export function SlipAnswerSheet({ pactTitle, onClose }: Props): ReactNode {
  const { tones } = useTheme();
  const { petName, species, ownerName } = usePetIdentity();
  const personality = usePetSummary()?.personality ?? 'gentle';
  const answer = t(`undo.petAnswer.${personality}`, { name: ownerName });
  useAnnouncement(answer);

  return (
    <Sheet
      title={t('undo.petAnswer.title', { pet: petName })}
      subtitle={pactTitle}
      onClose={onClose}
    >
      <Column gap="md" style={[styles.panel, { backgroundColor: tones.brand.fill }]}>
        <PetFigure species={species} expression="caring" size={148} />
        <Text variant="paragraph" align="center">
          {answer}
        </Text>
      </Column>
      <Button title={t('undo.petAnswer.close', { pet: petName })} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: space.xl, borderRadius: radius.lg },
});

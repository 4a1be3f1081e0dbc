import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAdventure } from '@/features/pet/model/describeAdventure';
import { getRunningAdventure } from '@/features/pet/model/petSummary';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PetBackdrop } from '@/features/pet/ui/PetBackdrop';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Home } from '@/shared/api/types';
import { RoamingPet } from '@/shared/art/scene/RoamingPet';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import { getPetGreeting } from '../model/getPetGreeting';
import { usePetReaction } from '../model/usePetReaction';
import { PetControls } from './PetControls';

type Props = { home: Home; now: Date };

export function PetHero({ home, now }: Props): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const { petName, species, ownerName } = usePetIdentity();
  const { reaction, reactToTap } = usePetReaction();
  const greeting = getPetGreeting({ home, name: ownerName, now, reaction });
  const adventure = getRunningAdventure(home.pet, now);

  function handlePetPress(): void {
    haptics.playEffect('selection');
    reactToTap();
  }

  // The pet is a sibling of the scene, so that a change of scene does not interrupt its reaction.
  return (
    <View style={styles.frame}>
      <PetBackdrop pet={home.pet} now={now} />
      <RoamingPet
        species={species}
        personality={home.pet.personality}
        expression={greeting.expression}
        size={adventure ? 132 : 156}
        reactionKey={reaction.count}
        accessibilityLabel={t('pet.controls.pet', { pet: petName })}
        onPress={handlePetPress}
      />
      <View style={styles.bubbleArea}>
        <View style={[styles.bubble, { backgroundColor: colors.surface }]}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {greeting.text}
          </Text>
          {adventure && (
            <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
              {describeAdventure(adventure, now)}
            </Text>
          )}
        </View>
      </View>
      <PetControls pet={home.pet} petName={petName} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 20, overflow: 'hidden' },
  bubbleArea: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: 56,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomRightRadius: 4,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAdventure } from '@/features/pet/model/describeAdventure';
import { getRunningAdventure } from '@/features/pet/model/petSummary';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import type { Home } from '@/shared/api/types';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import { getPetGreeting } from '../model/getPetGreeting';
import { usePetReaction } from '../model/usePetReaction';
import { PetControls } from './PetControls';
import { PetStage } from './PetStage';

type Props = { home: Home; now: Date };

export function PetHero({ home, now }: Props): ReactNode {
  const { colors } = useTheme();
  const { petName, ownerName } = usePetIdentity();
  const { reaction, reactToTap } = usePetReaction();
  const greeting = getPetGreeting({ home, name: ownerName, now, reaction });
  const adventure = getRunningAdventure(home.pet, now);

  return (
    <View style={styles.frame}>
      <PetStage
        pet={home.pet}
        now={now}
        expression={greeting.expression}
        reactionCount={reaction.count}
        onPress={reactToTap}
      />
      <View style={styles.bubbleArea}>
        <View
          style={[
            styles.bubble,
            { backgroundColor: colors.surface, borderColor: colors.borderStrong },
          ]}
        >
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
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderBottomRightRadius: 4,
  },
});

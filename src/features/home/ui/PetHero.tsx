import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCheckInSheetStore } from '@/features/pacts/model/checkInSheetStore';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { getTimeOfDay } from '@/shared/art/scene/getTimeOfDay';
import { PetScene } from '@/shared/art/scene/PetScene';
import { RoamingPet } from '@/shared/art/scene/RoamingPet';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import { getPetGreeting } from '../model/getPetGreeting';
import type { DuePact } from '../model/groupHomePacts';

type Props = { hasPacts: boolean; duePacts: readonly DuePact[]; now: Date };

/** The count of kept pacts, held back while the check-in sheet hides the pet. */
function useVisibleKeptCount(duePacts: readonly DuePact[]): number {
  const keptCount = duePacts.filter(({ state }) => state === 'kept').length;
  const isSheetOpen = useCheckInSheetStore((state) => state.pactId !== null);
  const [visibleKeptCount, setVisibleKeptCount] = useState(keptCount);
  if (!isSheetOpen && visibleKeptCount !== keptCount) setVisibleKeptCount(keptCount);
  return visibleKeptCount;
}

export function PetHero({ hasPacts, duePacts, now }: Props): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const { data: user } = useCurrentUser();
  const [tapCount, setTapCount] = useState(0);
  const keptCount = useVisibleKeptCount(duePacts);
  const greeting = getPetGreeting({ name: user?.displayName ?? '', hasPacts, duePacts, now });

  function handlePetPress(): void {
    haptics.playEffect('selection');
    setTapCount(tapCount + 1);
  }

  return (
    <View style={styles.frame}>
      <PetScene timeOfDay={getTimeOfDay(now)}>
        {user?.pet && (
          <>
            <RoamingPet
              species={user.pet.species}
              expression={greeting.expression}
              size={156}
              reactionKey={tapCount + keptCount}
              accessibilityLabel={t('home.petLabel', { name: user.pet.name })}
              onPress={handlePetPress}
            />
            <View style={[styles.bubble, { backgroundColor: colors.surface }]}>
              <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {greeting.text}
              </Text>
            </View>
          </>
        )}
      </PetScene>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 20, overflow: 'hidden' },
  bubble: {
    position: 'absolute',
    top: 14,
    left: 14,
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomRightRadius: 4,
    pointerEvents: 'none',
  },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetSummary } from '@/features/pet/model/petQueries';
import { isGiftWaiting } from '@/features/pet/model/petSummary';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { StepHeading } from '@/features/session/ui/StepHeading';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { GiftBox } from '@/shared/art/GiftBox';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useNow } from '@/shared/time/useNow';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Touchable } from '@/shared/ui/Touchable';

import { useUnwrapGift } from './model/useUnwrapGift';
import { GiftReveal } from './ui/GiftReveal';

export function GiftScreen(): ReactNode {
  const { petName } = usePetIdentity();
  const pet = usePetSummary();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { status, error, revealedGift, unwrapGift, finishAnimation } = useUnwrapGift();
  const wasOpenedEarlier = status === 'idle' && pet !== undefined && !isGiftWaiting(pet, now);
  const isOpen = wasOpenedEarlier || status === 'pending' || status === 'success';
  const boxState = wasOpenedEarlier ? 'opened' : 'wrapped';

  const footer =
    revealedGift || wasOpenedEarlier ? (
      <ActionBar
        primary={{ title: t('common.done'), onPress: navigateBack }}
        secondary={{
          title: t('gifts.seeCollection'),
          onPress: () => router.dismissTo('/pet/collection'),
        }}
      />
    ) : (
      <ActionBar
        primary={{
          title: t(error ? 'common.retry' : 'gifts.unwrap'),
          isLoading: isOpen,
          onPress: unwrapGift,
        }}
      />
    );

  return (
    <Screen
      hasGradient
      header={<Header navigation="close" title={t('gifts.title')} />}
      footer={footer}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {revealedGift ? (
          <GiftReveal dailyGift={revealedGift} />
        ) : (
          <>
            <Touchable
              label={t('gifts.box')}
              disabled={isOpen}
              onPress={unwrapGift}
              style={styles.box}
            >
              <GiftBox size={isTextLarge ? 160 : 260} isOpen={isOpen} onOpened={finishAnimation} />
            </Touchable>
            <StepHeading
              align="center"
              title={t(`gifts.${boxState}Title`, { pet: petName })}
              message={t(`gifts.${boxState}Message`, { pet: petName })}
            />
            {error && (
              <Notice
                icon="gift-outline"
                tone="warning"
                text={t('gifts.failed', { reason: getErrorMessage(error) })}
              />
            )}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.lg },
  box: { alignSelf: 'center' },
});

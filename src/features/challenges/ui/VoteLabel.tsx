import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FeedItem, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import type { Tone } from '@/shared/theme/tones';
import { Pill } from '@/shared/ui/Pill';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { challenge: NonNullable<FeedItem['challenge']> };

const TONES: Record<Schemas['ChallengeOutcome'], Tone> = {
  open: 'violet',
  upheld: 'success',
  rejected: 'neutral',
};

/** The state of a check-in's challenge, which opens its vote. */
export function VoteLabel({ challenge: { id, outcome } }: Props): ReactNode {
  const label = t(`votes.label.${outcome}`);
  return (
    <Touchable
      label={t('votes.label.action', { label })}
      onPress={() => router.push(`/vote/${id}`)}
      style={styles.target}
    >
      <Row wrap>
        <Pill text={label} tone={TONES[outcome]} icon="people" />
        <Text variant="captionStrong" tone="brand">
          {t('votes.see')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', alignSelf: 'flex-start' },
});

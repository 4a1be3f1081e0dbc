import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { space } from '@/shared/theme/metrics';
import { Icon } from '@/shared/ui/Icon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { standing: Schemas['Standing']; hasStakes: boolean; onExplain: () => void };

/** A row with misses is a button that explains them. */
export function StandingRow({ standing, hasStakes, onExplain }: Props): ReactNode {
  const { person, hasLeft, rank, keptCount, dueCount, missCount, isTreater } = standing;
  const name = getPersonName(person, useUserId());
  // Ranks follow misses, which the score does not show for a member who joined late or left.
  const notes = [
    hasLeft && person && t('recap.hasLeft'),
    missCount > 0 && t('recap.misses', { count: missCount }),
  ].filter(Boolean);
  const label = [t('recap.standing', { rank, name, keptCount, dueCount }), ...notes].join(', ');

  const row = (
    <Row style={styles.row}>
      <Text variant="bodyStrong" tone="neutral" style={styles.rank}>
        {rank}
      </Text>
      <PetAvatar species={person?.species ?? null} size={36} isMuted={hasLeft} />
      <Column fill gap="xs" style={styles.details}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" style={styles.shrinking}>
            {name}
          </Text>
          <Row gap="xs" style={styles.shrinking}>
            {missCount > 0 && <Icon name="help-circle-outline" size={16} />}
            <Text variant="caption" tone="neutral" style={styles.shrinking}>
              {[...notes, t('recap.score', { keptCount, dueCount })].join(' · ')}
            </Text>
          </Row>
        </View>
        <Column aria-hidden>
          <ProgressBar
            value={keptCount}
            maxValue={dueCount}
            label={name}
            tone={hasStakes && isTreater ? 'brand' : 'success'}
          />
        </Column>
      </Column>
    </Row>
  );

  return missCount > 0 ? (
    <Touchable label={label} accessibilityHint={t('recap.why.hint')} onPress={onExplain}>
      {row}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {row}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: space.xs },
  rank: { minWidth: 18 },
  details: { marginLeft: space.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinking: { flexShrink: 1 },
});

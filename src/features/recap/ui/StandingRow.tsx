import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { standing: Schemas['Standing']; hasStakes: boolean };

export function StandingRow({ standing, hasStakes }: Props): ReactNode {
  const { person, hasLeft, rank, keptCount, dueCount, missCount, isTreater } = standing;
  const name = getPersonName(person, useUserId());
  // Ranks follow misses, which the score does not show for a member who joined late or left.
  const notes = [
    hasLeft && person && t('recap.hasLeft'),
    missCount > 0 && t('recap.misses', { count: missCount }),
  ].filter(Boolean);
  const label = [t('recap.standing', { rank, name, keptCount, dueCount }), ...notes].join(', ');

  return (
    <Row fill accessible role="listitem" aria-label={label} style={styles.row}>
      <Text variant="bodyStrong" tone="neutral" style={styles.rank}>
        {rank}
      </Text>
      <PetAvatar species={person?.species ?? null} size={36} isMuted={hasLeft} />
      <Column fill gap="xs">
        <Row wrap style={styles.labels}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="neutral">
            {[...notes, t('recap.score', { keptCount, dueCount })].join(' · ')}
          </Text>
        </Row>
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
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  rank: { minWidth: 18 },
  labels: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});

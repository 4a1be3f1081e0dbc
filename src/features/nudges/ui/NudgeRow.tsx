import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { NudgeTarget } from '../model/listNudgeTargets';
import { useNudge } from '../model/useNudge';

function NudgeChip({ target }: { target: NudgeTarget }): ReactNode {
  const { isNudged, label, sendNudge } = useNudge(target);
  const tone = isNudged ? 'neutral' : 'brand';
  const { fill, text } = useTheme().tones[tone];
  return (
    <Touchable
      label={label}
      disabled={isNudged}
      onPress={sendNudge}
      style={[styles.chip, { backgroundColor: fill }]}
    >
      <PetAvatar species={target.person.species} size={36} />
      <Column>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {target.person.displayName}
        </Text>
        <Row gap="xs">
          <Icon name={isNudged ? 'checkmark' : 'notifications'} size={12} color={text} />
          <Text variant="captionStrong" tone={tone}>
            {t(isNudged ? 'nudges.sent' : 'nudges.send')}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

type Props = { targets: readonly NudgeTarget[] };

export function NudgeRow({ targets }: Props): ReactNode {
  if (targets.length === 0) return null;
  return (
    <Card isFlush>
      <Text variant="label" role="heading" style={styles.title}>
        {t('nudges.title')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {targets.map((target) => (
          <NudgeChip key={target.person.id} target={target} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.md },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    paddingRight: space.lg,
    borderRadius: radius.full,
  },
  name: { maxWidth: 120 },
});

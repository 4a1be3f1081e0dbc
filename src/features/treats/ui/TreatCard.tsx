import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPactType } from '@/features/pact-types/pactTypes';
import { useUserId } from '@/features/session/model/sessionStore';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { Treat } from '../api/treatsApi';
import { describeTreat } from '../model/describeTreat';

const AVATAR_SIZE = 44;

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <Text tone="neutral" style={styles.detail}>
        {text}
      </Text>
    </Row>
  );
}

function TreatAvatar({ treat }: { treat: Treat }): ReactNode {
  if (treat.doneAt) return <IconTile icon="checkmark" tone="success" size={AVATAR_SIZE} />;
  if (treat.direction === 'owing') return <IconTile icon="restaurant" size={AVATAR_SIZE} />;
  return <PetAvatar species={treat.treater.species} size={AVATAR_SIZE} />;
}

type Props = { treat: Treat; onToggleDone: (treat: Treat) => void };

export function TreatCard({ treat, onToggleDone }: Props): ReactNode {
  const { headline, forfeit, round, mealTime, status } = describeTreat(treat, useUserId());
  const { pact, roundId, isMember, doneAt } = treat;
  const isTextLarge = useIsTextLarge();
  const action = doneAt ? 'reopen' : 'markDone';

  return (
    <Card>
      <Touchable
        label={[headline, forfeit, round, mealTime, status].filter(Boolean).join(', ')}
        disabled={!isMember}
        onPress={() => router.push(`/pact/${pact.id}/recap/${roundId}`)}
      >
        <Column gap="md">
          <Row gap="md">
            {!isTextLarge && <TreatAvatar treat={treat} />}
            <Column fill>
              <Text variant="label">{headline}</Text>
              <Text variant="bodyStrong" tone={doneAt ? 'neutral' : 'brand'}>
                {forfeit}
              </Text>
            </Column>
            {isMember && <Icon name="chevron-forward" size={18} />}
          </Row>
          <Column gap="xs">
            <DetailLine icon={getPactType(pact.habit.type).icon} text={round} />
            {mealTime && <DetailLine icon="calendar-outline" text={mealTime} />}
            {status && (
              <DetailLine
                icon={doneAt ? 'checkmark-circle-outline' : 'information-circle-outline'}
                text={status}
              />
            )}
          </Column>
        </Column>
      </Touchable>
      {treat.direction === 'owed' && (
        <Button
          title={t(`treats.${action}`)}
          label={t(`treats.${action}Label`, { name: treat.treater.displayName, round })}
          icon={doneAt ? 'arrow-undo-outline' : 'checkmark'}
          variant={doneAt ? 'outlined' : 'tinted'}
          size="medium"
          onPress={() => onToggleDone(treat)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
});

import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPactType } from '@/features/pact-types/pactTypes';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Pill } from '@/shared/ui/Pill';
import { Seal } from '@/shared/ui/Seal';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { openCheckInSheet } from '../model/checkInSheetStore';
import { describeDays } from '../model/describeTerms';
import { getPactPresentation } from '../model/getPactPresentation';
import { getRoundProgress } from '../model/getRoundProgress';
import { usePactActionButton } from '../model/usePactActionButton';
import { MemberProgress } from './MemberProgress';

type Props = { pact: Pact; now: Date };

/** Below this width, divided by the text scale, a button beside the title leaves it too little room. */
const MIN_INLINE_BUTTON_WIDTH = 360;

function getSubtitle({ terms, round }: Pact, now: Date): string {
  const progress = round?.state === 'active' ? getRoundProgress(round, now) : null;
  return t('pacts.card.subtitle', {
    summary: getPactType(terms.habit.type).summarizeHabit(terms.habit),
    detail: progress?.dayNumber ? t('pacts.card.dayNumber', progress) : describeDays(terms),
  });
}

export const PactCard = memo(function PactCard({ pact, now }: Props): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_BUTTON_WIDTH;
  const { icon, tone, DayAccessory } = getPactType(pact.terms.habit.type);
  const { badge, action, today } = getPactPresentation(pact, now);
  const getActionButton = usePactActionButton(pact);
  const { title } = pact.terms;
  const subtitle = getSubtitle(pact, now);

  const buttonProps = action && getActionButton(action);
  const button = buttonProps && (
    <Button
      {...buttonProps}
      size="medium"
      variant={action === 'checkIn' && !DayAccessory ? 'filled' : 'tinted'}
      label={t('pacts.card.actionLabel', { action: buttonProps.title, title })}
      style={isStacked && styles.stackedButton}
    />
  );
  const inlineButton = !isStacked && button;
  const accessory = today && DayAccessory && <DayAccessory pact={pact} day={today.day} />;
  const startedDay = today?.state === 'upcoming' ? null : today?.day;
  const keptCheckIn = today?.state === 'kept' && today.day.checkIn;
  const keptButton = keptCheckIn && (
    <Touchable label={t('undo.keptLabel', { title })} onPress={() => openCheckInSheet(pact.id)}>
      {accessory || <Seal emoji={keptCheckIn.seal} size={44} />}
    </Touchable>
  );

  // The card's own control lies behind the content, because a button must not contain a button.
  return (
    <Card style={styles.card}>
      <Touchable
        label={t('pacts.card.label', { title, subtitle, status: badge.text })}
        onPress={() => router.push(`/pact/${pact.id}`)}
        style={StyleSheet.absoluteFill}
        pressedStyle={{ backgroundColor: colors.mutedFill }}
      />
      <Row gap="md" style={styles.controls}>
        <Row fill gap="md" aria-hidden style={styles.passive}>
          <IconTile icon={icon} tone={tone} />
          <Column fill>
            <Text variant="label" numberOfLines={isStacked ? undefined : 2}>
              {title}
            </Text>
            <Text variant="caption" tone="neutral">
              {subtitle}
            </Text>
          </Column>
        </Row>
        {keptButton || (accessory ? <View style={styles.passive}>{accessory}</View> : inlineButton)}
      </Row>
      <Row wrap gap="md" style={styles.controls}>
        <View style={[styles.passive, styles.progress]}>
          <MemberProgress pact={pact} date={startedDay?.date ?? null} />
        </View>
        {(accessory && inlineButton) || (
          <View aria-hidden style={[styles.passive, styles.badge]}>
            <Pill {...badge} />
          </View>
        )}
        {isStacked && button}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: space.md },
  controls: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  progress: { flexGrow: 1, flexShrink: 1 },
  badge: { flexShrink: 1 },
  stackedButton: { flexGrow: 1, flexShrink: 1 },
});

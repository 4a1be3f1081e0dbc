import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { Sheet } from '@/shared/ui/Sheet';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast';

import {
  pushPromptAnsweredStore,
  requestPushPermission,
  usePushPermission,
} from '../model/pushPermission';

const BENEFITS = [
  { name: 'beforeDeadline', icon: 'alarm', tone: 'warning' },
  { name: 'quiet', icon: 'moon', tone: 'violet' },
  { name: 'friends', icon: 'heart', tone: 'brand' },
] as const;

function closePrompt(): void {
  pushPromptAnsweredStore.updateValue(() => true).catch(showErrorToast);
}

/** Explains notifications once, when the user's first round starts, before the system asks. */
export function PushPermissionPrompt(): ReactNode {
  const { push } = useAdapters();
  const permission = usePushPermission();
  const isAnswered = pushPromptAnsweredStore.useValue();
  const hasRunningRound = useHome().data?.pacts.some(({ round }) => round?.state === 'active');
  if (isAnswered || permission !== 'undetermined' || !hasRunningRound) return null;

  function acceptPrompt(): void {
    closePrompt();
    requestPushPermission(push);
  }

  return (
    <Sheet
      title={t('reminders.prompt.title')}
      subtitle={t('reminders.prompt.subtitle')}
      onClose={closePrompt}
    >
      <View style={styles.illustration}>
        <SpotIllustration name="bell" size={132} />
      </View>
      <Column gap="md">
        {BENEFITS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} tone={tone} size={36} />
            <Text style={styles.benefit}>{t(`reminders.prompt.${name}`)}</Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs">
        <Button title={t('reminders.prompt.accept')} onPress={acceptPrompt} />
        <Button title={t('reminders.prompt.decline')} variant="plain" onPress={closePrompt} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  benefit: { flex: 1 },
});

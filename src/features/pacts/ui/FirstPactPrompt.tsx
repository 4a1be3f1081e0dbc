import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Column } from '@/shared/ui/Stack';

type Props = Pick<ComponentProps<typeof EmptyState>, 'size'>;

/** The empty state of a user without pacts. */
export function FirstPactPrompt({ size }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <EmptyState
        size={size}
        illustration="pact"
        title={t('pacts.empty.title')}
        message={t('pacts.empty.message')}
      />
      <Button title={t('pacts.empty.create')} onPress={() => router.push('/new-pact')} />
      <Button
        title={t('pacts.empty.enterCode')}
        variant="outlined"
        onPress={() => router.push('/enter-code')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
});

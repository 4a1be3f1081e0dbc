import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { Header } from '@/shared/ui/Header';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

type Props = { stepNumber: number; stepCount: number };

export function ChatHeader({ stepNumber, stepCount }: Props): ReactNode {
  return (
    <>
      <Header navigation="close" title={t('newPact.title')}>
        <Text variant="caption" tone="neutral" style={styles.count}>
          {t('newPact.progress', { stepNumber, stepCount })}
        </Text>
      </Header>
      <View style={styles.progress}>
        <ProgressBar
          value={stepNumber}
          maxValue={stepCount}
          height={4}
          label={t('newPact.progressLabel')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: 10 },
  progress: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
});

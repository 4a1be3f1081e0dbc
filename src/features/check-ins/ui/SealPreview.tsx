import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Seal } from '@/shared/ui/Seal';

type Props = { seal: string };

export function SealPreview({ seal }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <Seal emoji={seal} size={108} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});

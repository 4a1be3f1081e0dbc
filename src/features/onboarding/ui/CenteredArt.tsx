import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Centres a picture in the space that the rest of a step leaves. */
export function CenteredArt({ children }: Props): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

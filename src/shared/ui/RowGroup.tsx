import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

type Props = { children: ReactNode };

/** A card of rows with a divider between them. */
export function RowGroup({ children }: Props): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <View key={row.key} style={[index > 0 && styles.divided, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
});

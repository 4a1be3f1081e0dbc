import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas, Terms } from '@/shared/api/types';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getRuleSentences } from '../model/describeTerms';

type Props = { terms: Terms; timeZone: string | null; holidays: readonly Schemas['Holiday'][] };

/** The rules in sentences. Join and Pact Detail show the same list. */
export function RuleList({ terms, timeZone, holidays }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <Column gap="md">
      {getRuleSentences(terms, timeZone, holidays).map((sentence) => (
        <Row key={sentence} style={styles.row}>
          <Icon name="checkmark-circle" size={20} color={tones.brand.graphic} />
          <Text style={styles.sentence}>{sentence}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  sentence: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPactType } from '@/features/pact-types/pactTypes';
import type { PactDraft } from '@/features/pact-types/setup/PactSetup';
import { getAllFacts, getScheduleFacts, getSizeFacts } from '@/features/pacts/model/describeTerms';
import { RuleList } from '@/features/pacts/ui/RuleList';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { IconTile } from '@/shared/ui/IconTile';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = {
  draft: PactDraft;
  /** Adds the stakes and the rules, for the confirmation. */
  isFinal?: boolean;
};

export function DraftCard({ draft, isFinal }: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, tone } = getPactType(draft.habit.type);
  const facts = isFinal ? getAllFacts(draft) : [...getScheduleFacts(draft), ...getSizeFacts(draft)];
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="label" style={styles.title}>
          {draft.title}
        </Text>
      </Row>
      <FactList facts={facts} />
      {isFinal && (
        <Column style={[styles.rules, { borderColor: colors.border }]}>
          <RuleList terms={draft} timeZone={null} holidays={[]} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  title: { flex: 1 },
  rules: { paddingTop: space.md, borderTopWidth: 1 },
});

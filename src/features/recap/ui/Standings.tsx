import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';

import { MissesSheet } from './MissesSheet';
import { StandingRow } from './StandingRow';

type Props = { recap: Schemas['Recap'] };

const COLLAPSED_ROW_COUNT = 6;

export function Standings({ recap: { pact, standings } }: Props): ReactNode {
  const userId = useUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const [explainedId, setExplainedId] = useState<string | null>(null);
  const explainedStanding = standings.find(({ participantId }) => participantId === explainedId);
  // The viewer's row stays in a collapsed list, whatever its rank.
  const visibleStandings = standings.filter(
    ({ person }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || person?.id === userId,
  );

  return (
    <Card style={styles.card}>
      <Column role="group" aria-label={t('recap.standings')}>
        {visibleStandings.map((standing) => (
          <StandingRow
            key={standing.participantId}
            standing={standing}
            hasStakes={pact.terms.stakes !== null}
            onExplain={() => setExplainedId(standing.participantId)}
          />
        ))}
      </Column>
      {visibleStandings.length < standings.length && (
        <Button
          variant="plain"
          size="medium"
          title={t('pactDetail.grid.showAll', { count: standings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {explainedStanding && (
        <MissesSheet standing={explainedStanding} onClose={() => setExplainedId(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 10 },
});

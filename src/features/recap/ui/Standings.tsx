import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { MissesSheet } from './MissesSheet';
import { StandingRow } from './StandingRow';

type Props = { recap: Schemas['Recap'] };

const COLLAPSED_ROW_COUNT = 6;

export function Standings({ recap: { pact, standings } }: Props): ReactNode {
  const userId = useUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const [explainedId, setExplainedId] = useState<string | null>(null);
  const explainedStanding = standings.find(({ participantId }) => participantId === explainedId);
  const hasMisses = standings.some(({ missCount }) => missCount > 0);
  // The viewer's row stays in a collapsed list, whatever its rank.
  const visibleStandings = standings.filter(
    ({ person }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || person?.id === userId,
  );

  return (
    <Card style={styles.card}>
      <Column gap="xs" role="list" aria-label={t('recap.standings')}>
        {visibleStandings.map((standing) => (
          <Row key={standing.participantId} gap="xs">
            <StandingRow standing={standing} hasStakes={pact.terms.stakes !== null} />
            {standing.missCount > 0 ? (
              <Touchable
                label={t('recap.why.label', { name: getPersonName(standing.person, userId) })}
                onPress={() => setExplainedId(standing.participantId)}
                style={styles.why}
              >
                <Text variant="captionStrong" tone="brand" maxFontSizeMultiplier={1.3}>
                  {t('recap.why.action')}
                </Text>
              </Touchable>
            ) : (
              hasMisses && <Column style={styles.why} />
            )}
          </Row>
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
  why: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

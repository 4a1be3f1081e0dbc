import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeedEntry } from '@/features/feed/ui/FeedEntry';
import type { Schemas } from '@/shared/api/types';
import { space } from '@/shared/theme/metrics';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { challenge: Schemas['Challenge'] };

export function ChallengeSubject({ challenge: { checkIn, person, pact } }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="captionStrong" tone="neutral">
          {formatDate(checkIn.date, 'EEEE d MMMM')}
        </Text>
        <FeedEntry checkIn={checkIn} person={person} habit={pact.habit} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, paddingBottom: space.sm },
});

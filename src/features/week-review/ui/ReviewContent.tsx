import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import { PactResultRow } from '@/features/history/ui/PactResultRow';
import { MoodSummaryCard } from '@/features/mood/ui/MoodSummaryCard';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';
import { Column, Row } from '@/shared/ui/Stack';

import { Companions } from './Companions';
import { ReviewHero } from './ReviewHero';
import { WeekStrip } from './WeekStrip';

type Props = { review: WeekReview; pet: Schemas['Pet'] };

export function ReviewContent({ review, pet }: Props): ReactNode {
  return (
    <>
      <ReviewHero review={review} species={pet.species} />
      <WeekStrip days={review.days} />
      <Row style={styles.petWords}>
        <PetAvatar species={pet.species} size={32} accessibilityLabel={pet.name} />
        <Column fill>
          <ChatBubble side="incoming" text={t(`weekReview.petWords.${review.verdict}`)} />
        </Column>
      </Row>
      {review.pacts.length > 0 && (
        <Section title={t('weekReview.pacts')}>
          <Card>
            {review.pacts.map((result) => (
              <PactResultRow key={result.pact.id} result={result} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('weekReview.moods')}>
        {review.moods ? (
          <MoodSummaryCard summary={review.moods} />
        ) : (
          <Notice icon="happy-outline" text={t('weekReview.noMoods')} />
        )}
      </Section>
      <Companions review={review} pet={pet} />
    </>
  );
}

const styles = StyleSheet.create({
  petWords: { alignItems: 'flex-end' },
});

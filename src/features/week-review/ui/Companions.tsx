import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const COLLAPSED_SUPPORTER_COUNT = 4;

type Props = { review: WeekReview; pet: Schemas['Pet'] };

export function Companions({ review: { supporters, featuredCheer }, pet }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSupporters = isExpanded ? supporters : supporters.slice(0, COLLAPSED_SUPPORTER_COUNT);
  return (
    <Section title={t('weekReview.companions')}>
      {featuredCheer && (
        <Card tone="brand" accessible>
          <Text variant="heading">{t('weekReview.quote', { text: featuredCheer.text })}</Text>
          <Row>
            <PetAvatar species={featuredCheer.from.species} size={24} />
            <Text tone="brand" style={styles.source}>
              {t('weekReview.quoteSource', {
                name: featuredCheer.from.displayName,
                weekday: formatWeekday(featuredCheer.date),
              })}
            </Text>
          </Row>
        </Card>
      )}
      <RowGroup>
        <ListRow
          title={pet.name}
          caption={t('weekReview.petCaption')}
          leading={<PetAvatar species={pet.species} size={40} />}
        />
        {shownSupporters.map(({ person, cheerCount }) => (
          <ListRow
            key={person.id}
            title={person.displayName}
            caption={t('weekReview.cheers', { count: cheerCount })}
            leading={<PetAvatar species={person.species} size={40} />}
          />
        ))}
        {shownSupporters.length < supporters.length && (
          <Button
            title={t('weekReview.showAllFriends', { count: supporters.length })}
            variant="plain"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  source: { flexShrink: 1 },
});

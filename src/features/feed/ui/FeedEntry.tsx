import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckInPhoto } from '@/features/photos/ui/CheckInPhoto';
import { useUserId } from '@/features/session/model/sessionStore';
import type { CheckIn, Habit, Person } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { space } from '@/shared/theme/metrics';
import { EmphasisText } from '@/shared/ui/EmphasisText';
import { Pill, type PillProps } from '@/shared/ui/Pill';
import { Seal } from '@/shared/ui/Seal';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getEntryCaption, isManualArrival, type EntryContext } from '../model/describeFeedEntry';

type Props = EntryContext & {
  checkIn: CheckIn;
  person: Person;
  habit: Habit;
  isFirst?: boolean;
  isUnsent?: boolean;
  /** Drawn under the check-in, aligned with its text. */
  children?: ReactNode;
};

const AVATAR_SIZE = 40;

function getLabels(checkIn: CheckIn, habit: Habit, isUnsent: boolean): PillProps[] {
  const labels: PillProps[] = [];
  if (isUnsent)
    labels.push({ text: t('feed.unsent'), icon: 'cloud-upload-outline', tone: 'warning' });
  if (checkIn.isSyncedLater)
    labels.push({ text: t('feed.syncedLater'), icon: 'cloud-done-outline' });
  if (checkIn.source === 'health')
    labels.push({ text: t('health.feedLabel'), icon: 'heart', tone: 'teal' });
  if (isManualArrival(habit, checkIn)) {
    labels.push({ text: t('feed.manualArrival'), icon: 'hand-left-outline' });
  }
  return labels;
}

export function FeedEntry({
  checkIn,
  person,
  habit,
  isFirst = false,
  isUnsent = false,
  children,
  ...context
}: Props): ReactNode {
  const name = getPersonName(person, useUserId());
  const line = t(`pactTypes.${habit.type}.feedLine`, { name });
  const labels = getLabels(checkIn, habit, isUnsent);

  return (
    <Column style={styles.entry}>
      <Row gap="md" accessible>
        <PetAvatar species={person.species} size={AVATAR_SIZE} />
        <Column fill>
          <EmphasisText
            text={isFirst ? t('feed.first', { line }) : line}
            emphasis={name}
            style={styles.line}
          />
          <Text variant="caption" tone="neutral">
            {getEntryCaption(habit, checkIn, context)}
          </Text>
        </Column>
        <Seal emoji={checkIn.seal} size={44} isMuted={checkIn.status === 'rejected'} />
      </Row>
      <Column style={styles.indented}>
        {labels.length > 0 && (
          <Row wrap gap="xs" style={styles.labels}>
            {labels.map((label) => (
              <Pill key={label.text} {...label} />
            ))}
          </Row>
        )}
        {checkIn.photoId !== null && (
          <Column style={styles.photo}>
            <CheckInPhoto
              photoId={checkIn.photoId}
              label={t('feed.photo', { name: person.displayName })}
            />
          </Column>
        )}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 6 },
  line: { fontSize: 15 },
  indented: { paddingLeft: AVATAR_SIZE + space.md },
  labels: { marginTop: 2 },
  photo: { marginTop: space.sm },
});

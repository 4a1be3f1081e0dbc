import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { AvatarStack } from '@/shared/ui/AvatarStack';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = {
  pact: Pact;
  /** The date whose window has opened. Without one, the row only counts the members. */
  date: string | null;
};

function describeMembers(pact: Pact, keptCount: number | null): string {
  const { memberCount } = pact;
  if (pact.membership === 'requested') {
    return t('pacts.card.ownedBy', { name: pact.owner.displayName });
  }
  if (keptCount === null) return t('pacts.card.members', { count: memberCount });
  if (keptCount === memberCount) return t('pacts.card.everyoneKept');
  return t(`pactTypes.${pact.terms.habit.type}.progress`, { keptCount, memberCount });
}

/** The members' avatars, with those who have not yet kept `date` faded and last. */
export function MemberProgress({ pact, date }: Props): ReactNode {
  const avatars = pact.members
    .map(({ id, species, lastKeptDate }) => ({
      id,
      species,
      isMuted: date !== null && (lastKeptDate === null || lastKeptDate < date),
    }))
    .sort((first, second) => Number(first.isMuted) - Number(second.isMuted));
  const keptCount = date === null ? null : avatars.filter(({ isMuted }) => !isMuted).length;

  return (
    <Row>
      <AvatarStack avatars={pact.membership === 'requested' ? [pact.owner] : avatars} />
      <Text variant="caption" tone="neutral" style={styles.text}>
        {describeMembers(pact, keptCount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

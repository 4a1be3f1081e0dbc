import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useAnswerJoinRequest } from '../model/useAnswerJoinRequest';

type Props = { request: Schemas['JoinRequest']; isPactFull: boolean };

export function JoinRequestRow({ request, isPactFull }: Props): ReactNode {
  const sendAnswer = useAnswerJoinRequest();
  const { displayName: name, species } = request.person;

  return (
    <Row wrap style={styles.row}>
      <Row style={styles.person}>
        <PetAvatar species={species} size={40} />
        <Column fill>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('pactDetail.requests.asked', { date: formatDate(request.requestedAt, 'd MMM') })}
          </Text>
        </Column>
      </Row>
      <Row style={styles.grow}>
        <Button
          size="medium"
          variant="outlined"
          title={t('pactDetail.requests.deny')}
          label={t('pactDetail.requests.denyLabel', { name })}
          onPress={() => sendAnswer({ request, answer: 'deny' })}
          style={styles.grow}
        />
        <Button
          size="medium"
          title={t('pactDetail.requests.approve')}
          label={t('pactDetail.requests.approveLabel', { name })}
          isDisabled={isPactFull}
          onPress={() => sendAnswer({ request, answer: 'approve' })}
          style={styles.grow}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  // On one line the name takes the free width. Once wrapped, the buttons fill their own line.
  person: { flexGrow: 1000, flexBasis: 140 },
  grow: { flexGrow: 1 },
});

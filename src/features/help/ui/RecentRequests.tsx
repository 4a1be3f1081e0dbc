import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { EmphasisText } from '@/shared/ui/EmphasisText';
import { Icon } from '@/shared/ui/Icon';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { HelpRequest } from '../api/helpApi';
import { formatRequestTime } from '../model/formatRequestTime';
import { openHelpRequest } from '../model/openHelpRequest';

type Props = { requests: readonly HelpRequest[]; now: Date };

const COLLAPSED_REQUEST_COUNT = 2;
const PREVIEW_REPLY_COUNT = 2;

function RequestRow({ request, now }: { request: HelpRequest; now: Date }): ReactNode {
  const userId = useUserId();
  const { person, replies } = request;
  const title = t('help.recentTitle', { name: getPersonName(person, userId) });
  const when = formatRequestTime(request, now);
  const caption = t('help.replyCount', { when, count: replies.length });
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={() => openHelpRequest(request)}
      style={styles.row}
    >
      <PetAvatar species={person.species} size={40} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
        {replies.slice(-PREVIEW_REPLY_COUNT).map(({ id, from, seal, text }) => {
          const name = getPersonName(from, userId);
          return (
            <EmphasisText
              key={id}
              text={t('help.replyPreview', { name, seal, text })}
              emphasis={name}
              numberOfLines={2}
              style={styles.reply}
            />
          );
        })}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

export function RecentRequests({ requests, now }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);
  return (
    <RowGroup>
      <Text variant="label" role="heading" style={styles.title}>
        {t('help.recent')}
      </Text>
      {visibleRequests.map((request) => (
        <RequestRow key={request.id} request={request} now={now} />
      ))}
      {visibleRequests.length < requests.length && (
        <Button
          variant="plain"
          size="medium"
          title={t('help.showAll', { count: requests.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
  reply: { marginTop: space.xs },
});

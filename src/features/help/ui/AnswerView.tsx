import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { HelpRequest } from '../api/helpApi';
import { formatRequestTime } from '../model/formatRequestTime';
import { isRecent } from '../model/helpRequests';
import { useHelpReplies } from '../model/useHelpReplies';
import { ReplyBubbles } from './ReplyBubbles';
import { ReplyComposer } from './ReplyComposer';

type Props = { request: HelpRequest };

/** The screen of a friend who can answer the request. */
export function AnswerView({ request }: Props): ReactNode {
  const now = useNow();
  const { replies, failures, sendReply, resendReply } = useHelpReplies(request);
  const { displayName: name, species } = request.person;

  return (
    <Screen hasGradient header={<Header title={request.pact.title} />}>
      <ScrollContent>
        <Column gap="xs" style={styles.hero}>
          <AnimatedPet
            species={species}
            expression={replies.length > 0 ? 'idle' : 'caring'}
            size={140}
            reactionKey={replies.length}
          />
          <Text variant="display" align="center" role="heading">
            {t(isRecent(request, now) ? 'help.answerTitle' : 'help.pastTitle', { name })}
          </Text>
          <Text variant="paragraph" tone="neutral" align="center">
            {t('help.answerMessage')}
          </Text>
          <Text variant="caption" tone="neutral">
            {formatRequestTime(request, now)}
          </Text>
        </Column>
        <ReplyComposer request={request} onSend={sendReply} />
        {failures.map(({ reply, error }) => (
          <Notice
            key={reply.id}
            tone="warning"
            icon="alert-circle-outline"
            text={t('help.replyFailed', { text: reply.text, reason: getErrorMessage(error) })}
            action={{ title: t('common.retry'), onPress: () => resendReply(reply) }}
          />
        ))}
        {replies.length > 0 && (
          <Section title={t('help.replies')}>
            <ReplyBubbles replies={replies} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: space.sm },
});

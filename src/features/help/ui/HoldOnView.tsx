import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';

import { useHomePact } from '@/features/check-ins/model/useQueuedViews';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { useNow } from '@/shared/time/useNow';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import type { HelpRequest } from '../api/helpApi';
import type { HelpDelivery } from '../model/helpDelivery';
import { isRecent } from '../model/helpRequests';
import { BreathingExercise } from './BreathingExercise';
import { DeliveryNotice } from './DeliveryNotice';
import { ReplyBubbles } from './ReplyBubbles';

type Props = {
  request: HelpRequest;
  /** Set until the server has the request. */
  delivery: HelpDelivery | undefined;
};

/** An older request is opened to read its replies, so the exercise waits for a tap. */
const AUTO_START_MINUTES = 5;

/** The screen of the member who asked for help. */
export function HoldOnView({ request, delivery }: Props): ReactNode {
  const now = useNow();
  const pet = useCurrentUser().data?.pet;
  const isAlone = useHomePact(request.pact.id)?.memberCount === 1;
  const isCurrent = isRecent(request, now);
  const latestReply = request.replies.at(-1);
  useAnnouncement(
    latestReply && t('help.replyPreview', { ...latestReply, name: latestReply.from.displayName }),
  );

  return (
    <Screen
      hidesOfflineBanner={delivery !== undefined}
      header={<Header navigation="close" title={request.pact.title} />}
      footer={
        <ActionBar
          primary={{ title: t(isCurrent ? 'help.okay' : 'common.done'), onPress: navigateBack }}
        />
      }
    >
      <ScrollContent>
        {pet && (
          <BreathingExercise
            pet={pet}
            startsOnMount={differenceInMinutes(now, request.createdAt) < AUTO_START_MINUTES}
          />
        )}
        {delivery && <DeliveryNotice delivery={delivery} />}
        {!delivery && isCurrent && request.replies.length === 0 && (
          <Notice
            tone="teal"
            icon="people-outline"
            text={t(isAlone ? 'help.delivery.alone' : 'help.delivery.waiting')}
          />
        )}
        <ReplyBubbles replies={request.replies} />
      </ScrollContent>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';

import { getPollHref, getPollKind, type Poll } from '../model/poll';
import { usePollWithPendingVote } from '../model/useCastVote';

function VoteBanner({ poll }: { poll: Poll }): ReactNode {
  const { pact, person, canVote } = usePollWithPendingVote(poll);
  const isOwn = person.id === useUserId();
  return (
    <Banner
      tone="violet"
      leading={<PetAvatar species={person.species} size={28} />}
      text={t(`votes.${getPollKind(poll)}.banner.${isOwn ? 'own' : 'friend'}`, {
        name: person.displayName,
        title: pact.title,
      })}
      emphasis={isOwn ? undefined : person.displayName}
      actionTitle={t(canVote ? 'votes.banner.vote' : 'votes.banner.view')}
      onPress={() => router.push(getPollHref(poll))}
    />
  );
}

type Props = { polls: readonly Poll[] };

/** One banner for each open poll. The parent supplies the gap between them. */
export function OpenVoteBanners({ polls }: Props): ReactNode {
  return polls.map((poll) => <VoteBanner key={poll.id} poll={poll} />);
}

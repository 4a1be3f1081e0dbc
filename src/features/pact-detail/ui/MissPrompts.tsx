import type { ReactNode } from 'react';

import { usePendingCheers } from '@/features/cheers/model/useSendCheer';
import { applyMissMessage } from '@/features/pacts/model/applyMissMessage';
import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { Banner } from '@/shared/ui/Banner';

import type { SetDetailSheet } from '../model/DetailSheet';
import { getUnansweredMisses } from '../model/getUnansweredMisses';

type Props = { detail: PactDetail; onOpenSheet: SetDetailSheet };

const MAX_PROMPT_COUNT = 2;

export function MissPrompts({ detail, onOpenSheet }: Props): ReactNode {
  const misses = getUnansweredMisses(
    usePendingCheers().reduce(applyMissMessage, detail),
    useUserId(),
  );
  return misses.slice(0, MAX_PROMPT_COUNT).map(({ pact, person, roundId, date, kind }) => (
    <Banner
      key={person.id}
      tone="teal"
      leading={<PetAvatar species={person.species} size={28} />}
      text={t(kind === 'weekly_shortfall' ? 'feed.miss.weekPrompt' : 'feed.miss.dayPrompt', {
        name: person.displayName,
        weekday: formatWeekday(date),
      })}
      emphasis={person.displayName}
      actionTitle={t('feed.miss.promptAction')}
      onPress={() =>
        onOpenSheet({
          kind: 'cheer',
          target: {
            pactId: pact.id,
            roundId,
            date,
            checkInId: null,
            targetUserId: person.id,
            targetName: person.displayName,
          },
        })
      }
    />
  ));
}

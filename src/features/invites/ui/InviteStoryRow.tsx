import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { PactCardSheet } from '@/features/share-cards/ui/PactCardSheet';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

import type { PactInvite } from '../model/useInviteActions';
import { InviteStory } from './InviteStory';

type Props = { pact: Pact; invite: PactInvite };

export function InviteStoryRow({ pact: { terms, owner }, invite }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { species } = useCurrentUser().data?.pet ?? owner;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="image" tone="violet" />}
          title={t('shareCards.invite.action')}
          caption={t('shareCards.invite.caption')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <PactCardSheet
          title={t('shareCards.invite.title')}
          format="story"
          fileName="pawpact-invite.png"
          habit={terms.habit}
          renderCard={(isTitleShown) => (
            <InviteStory
              invite={invite}
              species={species}
              title={isTitleShown ? terms.title : t('shareCards.invite.privateTitle')}
            />
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { useHomePact } from '@/features/check-ins/model/useQueuedViews';
import { canStartRound } from '@/features/pacts/model/canStartRound';
import { PactCardSheet } from '@/features/share-cards/ui/PactCardSheet';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import type { ButtonProps } from '@/shared/ui/Button';

import { useNextRoundButton } from '../model/useNextRoundButton';
import { RecapCard } from './RecapCard';

type Props = { recap: Schemas['Recap']; now: Date };

export function RecapActions({ recap, now }: Props): ReactNode {
  const pact = useHomePact(recap.pact.id);
  const nextRoundButton = useNextRoundButton(recap);
  const [isSharing, setIsSharing] = useState(false);
  const shareButton: ButtonProps = {
    title: t('recap.share'),
    icon: 'share-outline',
    onPress: () => setIsSharing(true),
  };

  return (
    <>
      {pact && canStartRound(pact, now) ? (
        <ActionBar secondary={shareButton} primary={nextRoundButton} />
      ) : (
        <ActionBar primary={shareButton} />
      )}
      {isSharing && (
        <PactCardSheet
          title={t('shareCards.recap.title')}
          format="post"
          fileName="pawpact-recap.png"
          habit={recap.pact.terms.habit}
          renderCard={(isTitleShown) => <RecapCard recap={recap} isTitleShown={isTitleShown} />}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}

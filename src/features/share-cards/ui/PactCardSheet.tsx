import { useState, type ComponentProps, type ReactNode } from 'react';

import type { Habit } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { RowGroup } from '@/shared/ui/RowGroup';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import { hasPrivateTitle } from '../model/hasPrivateTitle';
import { ShareCardSheet } from './ShareCardSheet';

type Props = Omit<ComponentProps<typeof ShareCardSheet>, 'card' | 'children'> & {
  habit: Habit;
  renderCard: (isTitleShown: boolean) => ReactNode;
};

/** Shares a card about one pact. A private title is behind a switch. */
export function PactCardSheet({ habit, renderCard, ...sheetProps }: Props): ReactNode {
  const isPrivate = hasPrivateTitle(habit);
  const [isTitleShown, setIsTitleShown] = useState(!isPrivate);
  return (
    <ShareCardSheet {...sheetProps} card={renderCard(isTitleShown)}>
      {isPrivate && (
        <RowGroup>
          <SwitchRow
            title={t('shareCards.showTitle')}
            caption={t('shareCards.showTitleCaption')}
            value={isTitleShown}
            onChange={setIsTitleShown}
          />
        </RowGroup>
      )}
    </ShareCardSheet>
  );
}

import type { ReactNode } from 'react';

import { describeErrorCode } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { Notice } from '@/shared/ui/Notice';
import { showErrorToast } from '@/shared/ui/toast';

import { removeUndoEntry, undoQueueStore } from '../model/undoQueue';

type Props = {
  /** Limits the list to one pact. */
  pactId?: string;
};

/** Says why a check-in came back, until the user dismisses the notice. */
export function RefusedUndos({ pactId }: Props): ReactNode {
  return undoQueueStore.useValue().map(({ checkIn, pactTitle, refusalCode }) => {
    if (refusalCode === null || (pactId !== undefined && checkIn.pactId !== pactId)) return null;
    return (
      <Notice
        key={checkIn.id}
        tone="info"
        icon="arrow-undo-outline"
        text={t('undo.refused', {
          weekday: formatWeekday(checkIn.date),
          title: pactTitle,
          reason: describeErrorCode(refusalCode),
        })}
        action={{
          title: t('checkIns.dismiss'),
          onPress: () => void removeUndoEntry(checkIn.id).catch(showErrorToast),
        }}
      />
    );
  });
}

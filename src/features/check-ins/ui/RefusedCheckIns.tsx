import type { ReactNode } from 'react';

import { describeErrorCode } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { Notice } from '@/shared/ui/Notice';
import { showErrorToast } from '@/shared/ui/toast';

import { checkInQueueStore, removeQueueEntry } from '../model/checkInQueue';

type Props = {
  /** Limits the list to one pact. */
  pactId?: string;
};

/** The check-ins that the server refused, each with its reason, until the user dismisses them. */
export function RefusedCheckIns({ pactId }: Props): ReactNode {
  return checkInQueueStore
    .useValue()
    .filter((entry) => pactId === undefined || entry.pactId === pactId)
    .map(
      ({ request, pactTitle, refusalCode }) =>
        refusalCode && (
          <Notice
            key={request.id}
            tone="warning"
            icon="alert-circle-outline"
            text={t('checkIns.refused', {
              weekday: formatWeekday(request.date),
              title: pactTitle,
              reason: describeErrorCode(refusalCode),
            })}
            action={{
              title: t('checkIns.dismiss'),
              onPress: () => void removeQueueEntry(request.id).catch(showErrorToast),
            }}
          />
        ),
    );
}

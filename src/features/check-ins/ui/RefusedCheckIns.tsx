import type { ReactNode } from 'react';

import { describeErrorCode } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { formatWeekday } from '@/shared/time/format';
import { Notice } from '@/shared/ui/Notice';
import { showErrorToast } from '@/shared/ui/toast';

import { checkInQueueStore, removeQueueEntry, type QueueEntry } from '../model/checkInQueue';
import { dismissDroppedPhoto, droppedPhotoStore } from '../model/droppedPhotos';
import { RefusedUndos } from './RefusedUndos';

type Props = {
  /** Limits the list to one pact. */
  pactId?: string;
};

function renderNotice(
  { request, pactTitle, refusalCode }: QueueEntry,
  dismissEntry: (checkInId: string) => Promise<void>,
): ReactNode {
  const subject = { weekday: formatWeekday(request.date), title: pactTitle };
  return (
    <Notice
      key={request.id}
      tone="warning"
      icon={refusalCode ? 'alert-circle-outline' : 'image-outline'}
      text={
        refusalCode
          ? t('checkIns.refused', { ...subject, reason: describeErrorCode(refusalCode) })
          : t('checkIns.photoDropped', subject)
      }
      action={{
        title: t('checkIns.dismiss'),
        onPress: () => void dismissEntry(request.id).catch(showErrorToast),
      }}
    />
  );
}

/** The refused check-ins and undos, and the lost photos, until the user dismisses them. */
export function RefusedCheckIns({ pactId }: Props): ReactNode {
  const isListed = (entry: QueueEntry) => pactId === undefined || entry.pactId === pactId;
  const refusedEntries = checkInQueueStore.useValue().filter(({ refusalCode }) => refusalCode);
  const droppedPhotoEntries = droppedPhotoStore.useValue();
  return (
    <>
      {refusedEntries.filter(isListed).map((entry) => renderNotice(entry, removeQueueEntry))}
      {droppedPhotoEntries
        .filter(isListed)
        .map((entry) => renderNotice(entry, dismissDroppedPhoto))}
      <RefusedUndos pactId={pactId} />
    </>
  );
}

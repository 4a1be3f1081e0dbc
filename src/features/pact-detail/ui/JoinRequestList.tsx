import type { ReactNode } from 'react';

import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';

import { isFull } from '../model/pactPredicates';
import { JoinRequestRow } from './JoinRequestRow';

type Props = {
  detail: PactDetail;
  maxCount: number;
  /** Shown below the rows when there are more than `maxCount`. */
  moreButton: Pick<ButtonProps, 'title' | 'onPress'>;
};

export function JoinRequestList({
  detail: { pact, joinRequests },
  maxCount,
  moreButton,
}: Props): ReactNode {
  const isPactFull = isFull(pact);
  return (
    <>
      {isPactFull && (
        <Notice
          tone="warning"
          icon="people-outline"
          text={t('pactDetail.requests.full', { maxMembers: pact.terms.maxMembers })}
        />
      )}
      <RowGroup>
        {joinRequests.slice(0, maxCount).map((request) => (
          <JoinRequestRow key={request.person.id} request={request} isPactFull={isPactFull} />
        ))}
        {joinRequests.length > maxCount && <Button variant="plain" size="medium" {...moreButton} />}
      </RowGroup>
    </>
  );
}

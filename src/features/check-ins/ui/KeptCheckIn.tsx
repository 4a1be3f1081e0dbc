import type { ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { SealPreview } from './SealPreview';

type Props = { pact: Pact; checkIn: NonNullable<Day['checkIn']>; now: Date; onClose: () => void };

function describeFinalState({ status, wasChallenged }: Props['checkIn']): string {
  if (status === 'challenged') return t('undo.challenged');
  return t(wasChallenged ? 'undo.upheld' : 'undo.closed');
}

/** The check-in sheet of a day that is already kept. */
export function KeptCheckIn({ pact, checkIn, now, onClose }: Props): ReactNode {
  const offer = getUndoOffer(pact, now);
  const measurement = getPactType(pact.terms.habit.type).describeCheckIn?.(checkIn);

  return (
    <>
      <SealPreview seal={checkIn.seal} />
      <Column gap="xs">
        {measurement && (
          <Text variant="label" align="center">
            {measurement}
          </Text>
        )}
        <Text tone="neutral" align="center">
          {offer
            ? t('undo.openUntil', { time: formatTime(offer.day.closesAt) })
            : describeFinalState(checkIn)}
        </Text>
      </Column>
      <Column gap="sm">
        {offer && (
          <Button
            variant="tinted"
            icon="arrow-undo-outline"
            title={t(`undo.${offer.kind}.longAction`)}
            onPress={() => openUndoSheet(pact.id)}
          />
        )}
        <Button variant="outlined" title={t('common.done')} onPress={onClose} />
      </Column>
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { getUndoOffer, type UndoOffer } from '@/features/pacts/model/getUndoOffer';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Seal } from '@/shared/ui/Seal';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';

import { useUndoCheckIn } from '../model/useUndoCheckIn';
import { SlipAnswerSheet } from './SlipAnswerSheet';

type Props = { pact: Pact; onClose: () => void };

/** Confirms an undo. After a slip the pet answers, and after a mistake a toast does. */
export function UndoSheet({ pact, onClose }: Props): ReactNode {
  const offer = getUndoOffer(pact, useNow());
  const queueUndo = useUndoCheckIn(pact);
  const [hasSlipped, setHasSlipped] = useState(false);

  function confirmUndo({ kind, isExcused, day }: UndoOffer): void {
    if (!queueUndo()) {
      showToast(t('undo.unavailable'), 'error');
      onClose();
    } else if (kind === 'slip') {
      setHasSlipped(true);
    } else {
      showToast(
        t(isExcused ? 'undo.doneExcused' : 'undo.done', { time: formatTime(day.closesAt) }),
      );
      onClose();
    }
  }

  if (hasSlipped) return <SlipAnswerSheet pactTitle={pact.terms.title} onClose={onClose} />;
  if (!offer) {
    return (
      <Sheet title={t('undo.unavailableTitle')} subtitle={pact.terms.title} onClose={onClose}>
        <Notice icon="lock-closed-outline" text={t('undo.unavailable')} />
        <Button variant="outlined" title={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  const { kind, isExcused, day, checkIn } = offer;
  return (
    <Sheet
      title={t(`undo.${kind}.title`)}
      subtitle={pact.terms.title}
      accessory={<Seal emoji={checkIn.seal} size={48} />}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="neutral">
        {t(`undo.${kind}.message`)} {t('undo.consequence')}
      </Text>
      {isExcused ? (
        <Notice icon="bed-outline" text={t('undo.excused')} />
      ) : (
        <Notice
          icon="time-outline"
          text={t(`undo.${kind}.deadline`, { time: formatTime(day.closesAt) })}
        />
      )}
      <Column gap="sm">
        <Button title={t(`undo.${kind}.confirm`)} onPress={() => confirmUndo(offer)} />
        <Button variant="outlined" title={t(`undo.${kind}.cancel`)} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

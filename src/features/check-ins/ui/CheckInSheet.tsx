import { useState, type ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import { usePhotoDraft } from '@/features/photos/model/usePhotoDraft';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { formatWeekday, toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { SealPicker } from '@/shared/ui/SealPicker';
import { Sheet } from '@/shared/ui/Sheet';

import { useAvailableSeals } from '../model/useAvailableSeals';
import { useSubmitCheckIn } from '../model/useSubmitCheckIn';
import { CheckInFields } from './CheckInFields';
import { KeptCheckIn } from './KeptCheckIn';
import { SealPreview } from './SealPreview';
import { SealStamp } from './SealStamp';

type Props = { pact: Pact; onClose: () => void };

export function CheckInSheet({ pact, onClose }: Props): ReactNode {
  const { habit, title } = pact.terms;
  const { defaultSeal, DayAccessory } = getPactType(habit.type);
  const now = useNow();
  const { action, badge, today } = getPactPresentation(pact, now);
  const isLate = action === 'lateCheckIn';
  const isTextLarge = useIsTextLarge();
  const seals = useAvailableSeals();
  const [seal, setSeal] = useState(defaultSeal);
  const photoDraft = usePhotoDraft();
  const { isSubmitted, submitCheckIn } = useSubmitCheckIn(pact, photoDraft.state);
  const keptCheckIn = !isSubmitted && today?.state === 'kept' ? today.day.checkIn : null;
  const weekday = formatWeekday(today?.day.date ?? toDateString(now));
  const formTitleKey = isLate ? 'checkIns.lateTitle' : 'checkIns.title';

  function renderContent(): ReactNode {
    if (keptCheckIn) {
      return <KeptCheckIn pact={pact} checkIn={keptCheckIn} now={now} onClose={onClose} />;
    }
    if (isSubmitted) return <SealStamp seal={seal} onFinished={onClose} />;
    if (!today || (today.state !== 'open' && !isLate)) {
      return (
        <>
          <Notice icon="time-outline" text={t('checkIns.notOpen')} />
          <Button title={t('common.done')} variant="outlined" onPress={onClose} />
        </>
      );
    }
    return (
      <CheckInFields
        pact={pact}
        day={today.day}
        isLate={isLate}
        photoDraft={photoDraft}
        onSubmit={(details) => submitCheckIn(today.day, seal, details)}
        onClose={onClose}
      >
        {!isTextLarge && <SealPreview seal={seal} />}
        <SealPicker seals={seals} value={seal} onChange={setSeal} />
      </CheckInFields>
    );
  }

  return (
    <Sheet
      title={t(keptCheckIn ? 'undo.keptTitle' : formTitleKey, { weekday })}
      subtitle={t('checkIns.subtitle', { title, status: badge.text })}
      accessory={today && DayAccessory && <DayAccessory pact={pact} day={today.day} />}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

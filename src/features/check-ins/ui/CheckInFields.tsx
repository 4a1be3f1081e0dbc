import type { ReactNode } from 'react';

import { HealthOffer } from '@/features/health/ui/HealthOffer';
import { LockedHealthRow } from '@/features/health/ui/LockedHealthRow';
import type { CheckInDetails } from '@/features/pact-types/PactTypeDefinition';
import { getPactType } from '@/features/pact-types/pactTypes';
import { getHealthRule } from '@/features/pacts/model/getHealthRule';
import type { PhotoDraft } from '@/features/photos/model/usePhotoDraft';
import { PhotoField } from '@/features/photos/ui/PhotoField';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';

import { OneTapForm } from './OneTapForm';

type Props = {
  pact: Pact;
  day: Day;
  /** True once the window has closed, when only health data can still prove the day. */
  isLate: boolean;
  photoDraft: PhotoDraft;
  onSubmit: (details: CheckInDetails) => void;
  onClose: () => void;
  /** The choice of seal. It is left out when the day cannot be sealed. */
  children: ReactNode;
};

/** The ways to check in: from health data where the round allows it, and the type's own form. */
export function CheckInFields({
  pact,
  day,
  isLate,
  photoDraft,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const { habit } = pact.terms;
  const { acceptsPhotos, CheckInForm = OneTapForm } = getPactType(habit.type);
  const healthRule = getHealthRule(habit);
  const hasHealthCheckIns = pact.round?.hasHealthCheckIns;
  return (
    <>
      {!isLate && children}
      {healthRule && hasHealthCheckIns && (
        <HealthOffer
          pactId={pact.id}
          rule={healthRule}
          day={day}
          isLate={isLate}
          onAccept={(result) => onSubmit({ ...result, source: 'health' })}
        >
          {isLate && children}
        </HealthOffer>
      )}
      {isLate ? (
        <Button title={t('common.close')} variant="outlined" onPress={onClose} />
      ) : (
        <CheckInForm pact={pact} habit={habit} day={day} onSubmit={onSubmit}>
          {acceptsPhotos && <PhotoField draft={photoDraft} />}
        </CheckInForm>
      )}
      {healthRule && !hasHealthCheckIns && pact.isOwner && <LockedHealthRow onLeave={onClose} />}
    </>
  );
}

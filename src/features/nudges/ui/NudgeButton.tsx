import type { ReactNode } from 'react';

import { Button } from '@/shared/ui/Button';

import type { NudgeTarget } from '../model/listNudgeTargets';
import { useNudge } from '../model/useNudge';

type Props = { target: NudgeTarget };

export function NudgeButton({ target }: Props): ReactNode {
  const { isNudged, label, sendNudge } = useNudge(target);
  return (
    <Button
      icon={isNudged ? 'checkmark' : 'notifications-outline'}
      title={label}
      isDisabled={isNudged}
      onPress={sendNudge}
    />
  );
}

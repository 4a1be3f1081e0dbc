import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

import { useBaseline } from '../model/useBaseline';
import { BaselineForm } from './BaselineForm';

type Props = { pactId: string; hasWeighedIn: boolean };

/** Opens the baseline for editing. The row omits the number, since others may see the screen. */
export function BaselineRow({ pactId, hasWeighedIn }: Props): ReactNode {
  const { baselineKg, saveBaseline } = useBaseline(pactId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="lock-closed" tone="violet" />}
        title={t('weight.baseline.title')}
        caption={t(baselineKg === null ? 'weight.baseline.unset' : 'weight.baseline.private')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && baselineKg !== undefined && (
        <Sheet title={t('weight.baseline.title')} onClose={closeSheet}>
          <BaselineForm
            baselineKg={baselineKg}
            hasWeighedIn={hasWeighedIn}
            submitTitle={t('common.save')}
            onSave={(weightKg) => saveBaseline(weightKg).then(closeSheet)}
          />
        </Sheet>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/toast';

import { findAmountError, parseAmount } from '../model/amounts';
import { savingsRateStore } from '../model/savingsRates';

type Props = { pactId: string; onClose: () => void };

export function SavingsRateSheet({ pactId, onClose }: Props): ReactNode {
  const { locale } = useAdapters();
  const rate = savingsRateStore.useEntry(pactId);
  const currencyCode = rate?.currencyCode ?? locale.getCurrencyCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: rate ? String(rate.amountPerDay) : '' },
  });

  const saveRate = handleSubmit(({ text }) => {
    const amountPerDay = parseAmount(text);
    if (amountPerDay === null) return;
    savingsRateStore
      .saveEntry(pactId, { amountPerDay, currencyCode })
      .then(onClose, () => showToast(t('quit.savings.saveFailed'), 'error'));
  });

  return (
    <Sheet
      title={t('quit.savings.sheetTitle')}
      subtitle={t('quit.savings.sheetSubtitle')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={
          currencyCode
            ? t('quit.savings.fieldWithCurrency', { currencyCode })
            : t('quit.savings.field')
        }
        hint={t('quit.savings.hint')}
        requiredMessage={t('quit.savings.errors.required')}
        findError={findAmountError}
        keyboardType="decimal-pad"
        onSubmitEditing={() => void saveRate()}
      />
      <Button title={t('common.save')} onPress={() => void saveRate()} />
    </Sheet>
  );
}

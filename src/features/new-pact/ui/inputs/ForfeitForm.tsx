import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IdeaChips } from '@/features/pact-types/setup/IdeaChips';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Terms } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Column, Row } from '@/shared/ui/Stack';

type Props = {
  initialStakes: Terms['stakes'];
  onSubmit: (stakes: Terms['stakes']) => void;
  /** Receives the typed values, which are not validated. */
  onBack: (typedStakes: Terms['stakes']) => void;
};

export function ForfeitForm({ initialStakes, onSubmit, onBack }: Props): ReactNode {
  const { control, getValues, handleSubmit, setValue } = useForm({
    defaultValues: { text: initialStakes?.text ?? '', amountNote: initialStakes?.amountNote ?? '' },
  });
  const forfeitText = useWatch({ control, name: 'text' });
  const submitForm = handleSubmit(({ text, amountNote }) =>
    onSubmit({ text: text.trim(), amountNote: amountNote.trim() || null }),
  );
  return (
    <Column gap="md">
      <IdeaChips
        ideas={t('newPact.stakes.ideas', { returnObjects: true })}
        value={forfeitText}
        onSelect={(idea) => setValue('text', idea, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('newPact.stakes.textLabel')}
        placeholder={t('newPact.stakes.textPlaceholder')}
        requiredMessage={t('newPact.stakes.textRequired')}
        characterLimit={LIMITS.stakesTextLength}
      />
      <FormTextField
        control={control}
        name="amountNote"
        label={t('newPact.stakes.amountLabel')}
        placeholder={t('newPact.stakes.amountPlaceholder')}
        characterLimit={LIMITS.amountNoteLength}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Row wrap gap="md">
        <Button
          title={t('common.back')}
          variant="outlined"
          onPress={() => onBack(getValues())}
          style={styles.back}
        />
        <Button
          title={t('common.continue')}
          onPress={() => void submitForm()}
          style={styles.submit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1 },
  submit: { flexGrow: 3 },
});

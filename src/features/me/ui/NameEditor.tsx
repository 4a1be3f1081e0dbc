import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { space } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import { DiscardGuard } from '@/shared/ui/DiscardGuard';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { showToast } from '@/shared/ui/toast';

type FieldProps = { control: Control<{ name: string }>; onSubmit: () => void };

type Props = {
  title: string;
  illustration: ReactNode;
  savedName: string;
  mutation: UseMutationResult<User, Error, string>;
  renderField: (fieldProps: FieldProps) => ReactNode;
};

/** A screen that edits one name and closes once the server has it. */
export function NameEditor({
  title,
  illustration,
  savedName,
  mutation: { mutate: saveName, isPending, isSuccess },
  renderField,
}: Props): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { name: savedName } });
  const isChanged = useWatch({ control, name: 'name' }).trim() !== savedName;

  const submitName = handleSubmit(({ name }) => {
    if (isPending) return;
    if (isChanged) saveName(name.trim());
    else navigateBack();
  });

  // An effect runs after the guard is lifted, which the mutation's callback would precede.
  useEffect(() => {
    if (!isSuccess) return;
    showToast(t('me.editName.saved'));
    navigateBack();
  }, [isSuccess]);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <ActionBar
          primary={{ title: t('common.save'), isLoading: isPending, onPress: submitName }}
        />
      }
    >
      <ScrollContent>
        <View style={styles.illustration}>{illustration}</View>
        {renderField({ control, onSubmit: submitName })}
      </ScrollContent>
      <DiscardGuard
        hasUnsavedChanges={isChanged && !isSuccess}
        {...t('me.editName.discard', { returnObjects: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: space.sm },
});

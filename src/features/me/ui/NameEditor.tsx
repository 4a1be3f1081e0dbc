import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ProfileChange } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { clearDraft, getDraft } from '@/shared/storage/drafts';
import { space } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import { DiscardGuard } from '@/shared/ui/DiscardGuard';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { useRename } from '../model/useRename';

type FieldProps = { control: Control<{ name: string }>; onSubmit: () => void };

type Props = {
  title: string;
  illustration: ReactNode;
  savedName: string;
  draftKey: string;
  createChange: (name: string) => ProfileChange;
  renderField: (fieldProps: FieldProps) => ReactNode;
};

/** A screen that edits one name and closes on Save. It reopens with a name that failed to save. */
export function NameEditor({
  title,
  illustration,
  savedName,
  draftKey,
  createChange,
  renderField,
}: Props): ReactNode {
  const saveName = useRename(draftKey, createChange);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: getDraft<string>(draftKey) ?? savedName },
  });
  const isChanged = useWatch({ control, name: 'name' }).trim() !== savedName;
  const isSubmitted = formState.isSubmitSuccessful;

  const submitName = handleSubmit(({ name }) => {
    if (isChanged) saveName(name.trim());
  });

  // The form holds the draft from here on, so that Discard removes it.
  useEffect(() => clearDraft(draftKey), [draftKey]);

  // An effect runs after the guard is lifted, which the submit handler would precede.
  useEffect(() => {
    if (isSubmitted) navigateBack();
  }, [isSubmitted]);

  return (
    <Screen
      header={<Header title={title} />}
      footer={<ActionBar primary={{ title: t('common.save'), onPress: submitName }} />}
    >
      <ScrollContent>
        <View style={styles.illustration}>{illustration}</View>
        {renderField({ control, onSubmit: submitName })}
      </ScrollContent>
      <DiscardGuard
        hasUnsavedChanges={isChanged && !isSubmitted}
        {...t('me.editName.discard', { returnObjects: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: space.sm },
});

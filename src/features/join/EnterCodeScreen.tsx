import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { parseInviteCode } from '@/features/invites/model/inviteCode';
import { getInvitationPath } from '@/features/invites/model/pendingInvite';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { LIMITS } from '@/shared/api/limits.gen';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { fontFamily } from '@/shared/theme/typography';
import { ActionBar } from '@/shared/ui/ActionBar';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast';

import { prefetchInvitation } from './model/prefetchInvitation';

const CODE_LENGTHS = {
  codeLength: LIMITS.inviteCodeLength,
  referralCodeLength: LIMITS.referralCodeLength,
};

export function EnterCodeScreen(): ReactNode {
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { text: '' } });
  const showFieldError = (message: string): void => setError('text', { message });
  const lookup = useMutation({
    meta: { showsOwnError: true },
    mutationFn: prefetchInvitation,
    onError: (error) => showFieldError(getErrorMessage(error)),
  });

  const submitForm = handleSubmit(({ text }) => {
    const code = parseInviteCode(text);
    if (!code) return showFieldError(t('join.code.invalid', CODE_LENGTHS));
    lookup.mutate(code, { onSuccess: () => router.replace(getInvitationPath(code)) });
  });

  async function pasteCode(): Promise<void> {
    const code = parseInviteCode(await getStringAsync());
    if (!code) return showFieldError(t('join.code.nothingToPaste'));
    setValue('text', code);
    await submitForm();
  }

  return (
    <Screen
      header={<Header title={t('join.code.title')} />}
      footer={
        <ActionBar
          primary={{
            title: t('join.code.submit'),
            isLoading: lookup.isPending,
            onPress: () => void submitForm(),
          }}
          secondary={{
            title: t('join.code.paste'),
            icon: 'clipboard-outline',
            onPress: () => void pasteCode().catch(showErrorToast),
          }}
        />
      }
    >
      <ScrollContent>
        <AdaptiveRow leading={<SpotIllustration name="mail" size={80} />}>
          <Column gap="xs">
            <Text variant="title" role="heading">
              {t('join.code.heading')}
            </Text>
            <Text tone="neutral">{t('join.code.message')}</Text>
          </Column>
        </AdaptiveRow>
        <FormTextField
          control={control}
          name="text"
          label={t('join.code.label')}
          placeholder={t('join.code.placeholder')}
          requiredMessage={t('join.code.required')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
          style={styles.input}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamily.bold, fontSize: 24, letterSpacing: 3, textAlign: 'center' },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { hasErrorCode } from '@/shared/api/ApiError';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import { FormTextField } from '@/shared/ui/FormTextField';

import { getSecondsUntilResend, useCodeRequest, useSendCode } from './model/codeRequest';
import { isPlausibleEmail, normalizeEmail } from './model/emailAddress';
import { SignInStep } from './ui/SignInStep';

function openCodeScreen(): void {
  router.navigate('/sign-in/code');
}

export function EmailScreen(): ReactNode {
  const { clock } = useAdapters();
  const lastRequest = useCodeRequest();
  const sendCode = useSendCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: lastRequest?.email ?? '' },
  });

  function showSendError(error: Error): void {
    const isInvalid = hasErrorCode(error, 'invalid_request');
    setError('email', { message: isInvalid ? t('signIn.email.invalid') : getErrorMessage(error) });
  }

  const submitEmail = handleSubmit((values) => {
    if (sendCode.isPending) return;
    // Android reports no keyboard that is already open, so the next screen would not avoid it.
    Keyboard.dismiss();
    const email = normalizeEmail(values.email);
    const hasRecentCode =
      lastRequest?.email === email && getSecondsUntilResend(lastRequest, clock.getNow()) > 0;
    if (hasRecentCode) openCodeScreen();
    else sendCode.mutate(email, { onSuccess: openCodeScreen, onError: showSendError });
  });

  return (
    <SignInStep
      illustration="mail"
      title={t('signIn.email.title')}
      message={t('signIn.email.message', { codeLength: LIMITS.signInCodeLength })}
      footer={
        <ActionBar
          primary={{
            title: t('signIn.email.submit'),
            isLoading: sendCode.isPending,
            onPress: submitEmail,
          }}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        requiredMessage={t('signIn.email.required')}
        findError={(email) => (isPlausibleEmail(email) ? undefined : t('signIn.email.invalid'))}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        keyboardType="email-address"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitEmail()}
      />
    </SignInStep>
  );
}

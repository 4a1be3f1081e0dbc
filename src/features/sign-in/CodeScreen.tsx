import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';

import { useCodeRequest } from './model/codeRequest';
import { CodeActions } from './ui/CodeActions';
import { CodeForm } from './ui/CodeForm';
import { SignInStep } from './ui/SignInStep';

export function CodeScreen(): ReactNode {
  const request = useCodeRequest();
  if (!request) return <Redirect href="/sign-in/email" />;

  const { email, sentAtMs } = request;
  return (
    <SignInStep
      illustration="lock"
      title={t('signIn.code.title')}
      message={t('signIn.code.message', { email })}
      emphasis={email}
    >
      {/* The key discards the previous code's digits and error when a new code is sent. */}
      <CodeForm key={sentAtMs} email={email} />
      <CodeActions request={request} />
    </SignInStep>
  );
}

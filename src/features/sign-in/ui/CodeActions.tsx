import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Stack';
import { showErrorToast, showToast } from '@/shared/ui/toast';

import { getSecondsUntilResend, useSendCode, type CodeRequest } from '../model/codeRequest';

const COUNTDOWN_INTERVAL_MS = 1000;
const MIN_BUTTON_WIDTH = 132;

type Props = { request: CodeRequest };

export function CodeActions({ request }: Props): ReactNode {
  const sendCode = useSendCode();
  const seconds = getSecondsUntilResend(request, useNow(COUNTDOWN_INTERVAL_MS));
  const { fontScale } = useWindowDimensions();
  // An equal basis keeps the widths constant while the countdown changes the title.
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  function resendCode(): void {
    sendCode.mutate(request.email, {
      onSuccess: () => showToast(t('signIn.code.resent')),
      onError: showErrorToast,
    });
  }

  return (
    <Row wrap>
      <Button
        title={t('signIn.code.changeEmail')}
        variant="outlined"
        size="medium"
        onPress={() => router.dismissTo('/sign-in/email')}
        style={buttonStyle}
      />
      <Button
        title={seconds > 0 ? t('signIn.code.resendIn', { seconds }) : t('signIn.code.resend')}
        variant="outlined"
        size="medium"
        isDisabled={seconds > 0}
        isLoading={sendCode.isPending}
        onPress={resendCode}
        style={buttonStyle}
      />
    </Row>
  );
}

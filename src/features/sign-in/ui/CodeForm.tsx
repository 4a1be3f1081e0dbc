import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { isRefusal } from '@/shared/api/ApiError';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Notice } from '@/shared/ui/Notice';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useCodeEntry } from '../model/useCodeEntry';
import { CodeInput } from './CodeInput';

type Props = { email: string };

export function CodeForm({ email }: Props): ReactNode {
  const { tones } = useTheme();
  const { code, error, isVerifying, changeText, submitCode } = useCodeEntry(email);
  const isRefused = isRefusal(error);
  const statusText = isVerifying
    ? t('signIn.code.checking')
    : t('signIn.code.hint', { minutes: LIMITS.signInCodeMinutes });

  return (
    <Column gap="md">
      <CodeInput code={code} hasError={isRefused} onChangeText={changeText} />
      {error ? (
        <Notice
          icon="alert-circle"
          isAnnounced
          tone={isRefused ? 'danger' : 'warning'}
          text={getErrorMessage(error)}
          action={isRefused ? undefined : { title: t('common.retry'), onPress: submitCode }}
        />
      ) : (
        <Row>
          {isVerifying && <ActivityIndicator color={tones.brand.graphic} aria-hidden />}
          <Column fill>
            <Text tone="neutral">{statusText}</Text>
          </Column>
        </Row>
      )}
    </Column>
  );
}

import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { hasErrorCode, isRefusal } from '@/shared/api/ApiError';
import { useIsOffline } from '@/shared/api/connectivity';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';

import { useSendHelpRequest, type HelpDelivery } from '../model/helpDelivery';

type Props = { delivery: HelpDelivery };

/** The state of an undelivered request. It sends the request again when the connection returns. */
export function DeliveryNotice({ delivery: { request, error } }: Props): ReactNode {
  const sendRequest = useSendHelpRequest();
  const isOffline = useIsOffline();

  const resendAfterNetworkError = useEffectEvent(() => {
    if (hasErrorCode(error, 'network_error')) sendRequest(request);
  });
  useEffect(() => {
    if (!isOffline) resendAfterNetworkError();
  }, [isOffline]);

  if (!error) return <Notice icon="paper-plane-outline" text={t('help.delivery.sending')} />;
  if (hasErrorCode(error, 'rate_limited')) {
    return <Notice icon="people-outline" text={t('help.delivery.rateLimited')} />;
  }
  if (isRefusal(error)) return <Notice icon="alert-circle-outline" text={getErrorMessage(error)} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      text={t('help.delivery.unreachable')}
      action={{ title: t('common.retry'), onPress: () => sendRequest(request) }}
    />
  );
}

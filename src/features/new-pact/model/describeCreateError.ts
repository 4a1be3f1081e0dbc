import { hasErrorCode } from '@/shared/api/ApiError';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';

export function isMoneyPactLimitError(error: Error | null): boolean {
  return hasErrorCode(error, 'pro_required_money_pact');
}

/** What the pet says when the pact was not created. */
export function describeCreateError(error: Error): string {
  if (isMoneyPactLimitError(error)) return t('newPact.stakes.limit');
  return t('newPact.confirm.failed', { cause: getErrorMessage(error) });
}

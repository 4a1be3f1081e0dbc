import { router } from 'expo-router';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import type { ButtonProps } from '@/shared/ui/Button';

import { openCheckInSheet } from './checkInSheetStore';
import type { PactAction } from './getPactPresentation';
import { useCancelJoinRequest } from './useCancelJoinRequest';

/** Returns the function that turns an action of `getPactPresentation` into a button's props. */
export function usePactActionButton(pact: Pact): (action: PactAction) => ButtonProps {
  const cancelRequest = useCancelJoinRequest(pact.id);
  const handlers: Record<PactAction, () => void> = {
    cancelRequest: () => cancelRequest.mutate(),
    checkIn: () => openCheckInSheet(pact.id),
    lateCheckIn: () => openCheckInSheet(pact.id),
    invite: () => router.push(`/pact/${pact.id}/invite`),
    startRound: () => router.push(`/pact/${pact.id}/start`),
    viewRecap: () => router.push(`/pact/${pact.id}/recap/${pact.round?.id}`),
  };
  return (action) => ({
    title:
      action === 'checkIn'
        ? t(`pactTypes.${pact.terms.habit.type}.checkInAction`)
        : t(`pacts.action.${action}`),
    onPress: handlers[action],
    isLoading: action === 'cancelRequest' && cancelRequest.isPending,
  });
}

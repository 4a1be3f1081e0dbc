import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { useViewer } from '@/features/session/model/useViewer';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Pact } from '@/shared/api/types';

import { useHelpDeliveries, useSendHelpRequest } from './helpDelivery';

/** Returns the handler that sends a request and opens its screen without awaiting the response. */
export function useAskForHelp({ id: pactId, terms }: Pact): () => void {
  const { clock, haptics } = useAdapters();
  const viewer = useViewer();
  const sendRequest = useSendHelpRequest();
  const pendingDelivery = useHelpDeliveries().find(
    ({ request, status }) => request.pact.id === pactId && status === 'pending',
  );

  return () => {
    if (!viewer) throw new Error('A help request requires an onboarded user.');
    const request = pendingDelivery?.request ?? {
      id: randomUUID(),
      pact: { id: pactId, title: terms.title, habit: terms.habit, hasMoney: terms.stakes !== null },
      person: viewer,
      createdAt: clock.getNow().toISOString(),
      replies: [],
    };
    if (!pendingDelivery) sendRequest(request);
    haptics.playEffect('selection');
    router.navigate(`/help/${request.id}`);
  };
}

import type { ApiError } from '@/shared/api/ApiError';
import type { CheckIn, Schemas } from '@/shared/api/types';
import { createUserStore } from '@/shared/storage/createUserStore';

export type QueueEntry = {
  request: Schemas['CheckInRequest'];
  pactId: string;
  /** Stored here because a refusal can outlive the user's access to the pact. */
  pactTitle: string;
  /** Set once the server has refused the request. The entry then waits to be dismissed. */
  refusalCode: ApiError['code'] | null;
};

/** Every check-in goes through this durable queue, online and offline. */
export const checkInQueueStore = createUserStore<QueueEntry[]>('check-in-queue', []);

export function isUnsent(entry: Pick<QueueEntry, 'refusalCode'>): boolean {
  return entry.refusalCode === null;
}

export function findQueueEntry(checkInId: string): QueueEntry | undefined {
  return checkInQueueStore.getValue().find(({ request }) => request.id === checkInId);
}

export function enqueueCheckIn(entry: Omit<QueueEntry, 'refusalCode'>): Promise<void> {
  return checkInQueueStore.updateValue((entries) => [...entries, { ...entry, refusalCode: null }]);
}

export function removeQueueEntry(checkInId: string): Promise<void> {
  return checkInQueueStore.updateValue((entries) =>
    entries.filter(({ request }) => request.id !== checkInId),
  );
}

export function markQueueEntryRefused(
  checkInId: string,
  refusalCode: ApiError['code'],
): Promise<void> {
  return checkInQueueStore.updateValue((entries) =>
    entries.map((entry) => (entry.request.id === checkInId ? { ...entry, refusalCode } : entry)),
  );
}

/** The check-in that the server is expected to return for `entry`. */
function toProvisionalCheckIn({ request, pactId }: QueueEntry, userId: string): CheckIn {
  return {
    ...request,
    pactId,
    userId,
    receivedAt: request.checkedInAt,
    isSyncedLater: false,
    status: 'valid',
    source: request.source ?? 'manual',
    minutes: request.minutes ?? null,
    weightPctChange: request.weightPctChange ?? null,
    photoId: request.photoId ?? null,
  };
}

export function listUnsentCheckIns(entries: readonly QueueEntry[], userId: string): CheckIn[] {
  return entries.filter(isUnsent).map((entry) => toProvisionalCheckIn(entry, userId));
}

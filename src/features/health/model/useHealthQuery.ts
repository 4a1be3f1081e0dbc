import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { HealthPermission, HealthSource } from '@/shared/adapters/HealthSource';
import { queryClient } from '@/shared/api/queryClient';
import { runWithTimeout } from '@/shared/time/runWithTimeout';

const KEY_PREFIX = 'health';

/** Neither HealthKit nor Health Connect limits how long a read can take. */
export const READ_TIMEOUT_MS = 15_000;

export type HealthQuery<Data> = {
  /** Undefined until the first read has finished, and after a failed one. */
  permission: HealthPermission | undefined;
  /** Undefined unless the permission allows reading. */
  data: Data | undefined;
  isPending: boolean;
  isFetching: boolean;
  isError: boolean;
  refetch: () => void;
  /** Shows the system prompt, then reads again. */
  requestPermission: () => void;
};

/** Runs `read` if the permission allows it, and again on each return to the foreground. */
export function useHealthQuery<Data>(
  key: readonly string[],
  read: (health: HealthSource) => Promise<Data>,
): HealthQuery<Data> {
  const { health } = useAdapters();
  const query = useQuery({
    queryKey: [KEY_PREFIX, ...key],
    queryFn: () =>
      runWithTimeout('health read', READ_TIMEOUT_MS, async () => {
        const permission = await health.getPermission();
        const canRead = permission === 'granted' || permission === 'undisclosed';
        return { permission, data: canRead ? await read(health) : undefined };
      }),
    networkMode: 'always',
    retry: false,
    staleTime: 0,
    gcTime: 0,
    // Health data is never written to the app's storage.
    meta: { isMemoryOnly: true },
  });
  const request = useMutation({
    mutationFn: () => health.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [KEY_PREFIX] }),
  });
  const result = query.isError ? undefined : query.data;
  return {
    permission: result?.permission,
    data: result?.data,
    isPending: query.isPending,
    isFetching: query.isFetching,
    isError: query.isError,
    refetch: () => void query.refetch(),
    requestPermission: () => request.mutate(),
  };
}

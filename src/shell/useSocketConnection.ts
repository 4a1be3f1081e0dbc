import { useEffect } from 'react';
import { io } from 'socket.io-client';

import { useSessionStore } from '@/features/session/model/sessionStore';
import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useConnectivity } from '@/shared/api/connectivity';
import { queryClient } from '@/shared/api/queryClient';
import { dispatchSocketEvent } from '@/shared/api/socketEvents';

const REFUSED_RETRY_DELAY_MS = 5000;

/** Keeps one socket open for the session while the device is online. */
export function useSocketConnection(): void {
  const { apiUrl } = useAdapters();
  const token = useSessionStore((state) => state.session?.token);
  const isDeviceOnline = useConnectivity((state) => state.isDeviceOnline);

  useEffect(() => {
    if (!token || !isDeviceOnline) return;
    const socket = io(apiUrl, { auth: { token }, transports: ['websocket'] });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO reconnects by itself unless the server closed or refused the connection. In that
    // case a request reveals an ended session, and any other cause gets a later attempt.
    function handleClose(): void {
      if (socket.active) return;
      void invalidateCurrentUser();
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    }

    socket.onAny(dispatchSocketEvent);
    socket.on('disconnect', handleClose);
    socket.on('connect_error', handleClose);
    // Events are not replayed, so whatever happened before this connection is fetched.
    socket.on('connect', () => void queryClient.invalidateQueries());

    return () => {
      clearTimeout(retryTimer);
      socket.off();
      socket.disconnect();
    };
  }, [apiUrl, isDeviceOnline, token]);
}

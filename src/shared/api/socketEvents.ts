import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from './types';

type SocketEvents = Schemas['SocketEvents'];
type Listener = (eventName: string, payload: unknown) => void;

const listeners = new Set<Listener>();

/** Passes an event from the socket to the mounted `useSocketEvent` hooks. */
export function dispatchSocketEvent(eventName: string, payload: unknown): void {
  listeners.forEach((listener) => listener(eventName, payload));
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  onEvent: (payload: SocketEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent<Listener>((eventName, payload) => {
    if (eventName === name) onEvent(payload as SocketEvents[Name]);
  });
  useEffect(() => {
    const listener: Listener = (eventName, payload) => handleEvent(eventName, payload);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

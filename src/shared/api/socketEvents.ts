import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from './types';

type SocketEvents = Schemas['SocketEvents'];
type Listener = (eventName: string, payload: unknown) => void;

const listeners = new Set<Listener>();

let isDispatching = false;

/** Passes an event from the socket to the mounted `useSocketEvent` hooks. */
export function dispatchSocketEvent(eventName: string, payload: unknown): void {
  isDispatching = true;
  try {
    listeners.forEach((listener) => listener(eventName, payload));
  } finally {
    isDispatching = false;
  }
}

/** True while the listeners of a socket event run. */
export function isDispatchingSocketEvent(): boolean {
  return isDispatching;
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

import { useState } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Position } from '@/shared/adapters/Location';
import { useForegroundEffect } from '@/shared/navigation/useForegroundEffect';
import { showErrorToast } from '@/shared/ui/toast';

/** `requestedAt` is after the permission prompt, which can stay open for long, and before the fix. */
type Fix = { position: Position; requestedAt: Date };

type Locator = {
  isDenied: boolean;
  isLocating: boolean;
  /** True when the latest request had the permission but got no fix. */
  hasFailed: boolean;
  /** Asks for the permission if needed. Resolves to null when it is denied or no fix arrives. */
  requestFix: () => Promise<Fix | null>;
};

export function useLocator(): Locator {
  const { clock, location } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

  // The user may return from Settings with another answer.
  useForegroundEffect(() => {
    location
      .getPermission()
      .then((permission) => setIsDenied(permission === 'denied'), showErrorToast);
  });

  async function requestFix(): Promise<Fix | null> {
    setStatus('locating');
    try {
      const isGranted = (await location.requestPermission()) === 'granted';
      setIsDenied(!isGranted);
      const requestedAt = clock.getNow();
      const position = isGranted ? await location.getPosition() : null;
      setStatus('idle');
      return position && { position, requestedAt };
    } catch (error) {
      console.warn('The location request failed.', error);
      setStatus('failed');
      return null;
    }
  }

  return {
    isDenied,
    isLocating: status === 'locating',
    hasFailed: status === 'failed',
    requestFix,
  };
}

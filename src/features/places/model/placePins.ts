import type { Coordinates } from '@/shared/adapters/Location';
import { createPactEntryStore } from '@/shared/storage/createPactEntryStore';

export const placePinStore = createPactEntryStore<{ coordinates: Coordinates }>('placePins');

export function usePlacePin(pactId: string): Coordinates | null {
  return placePinStore.useEntry(pactId)?.coordinates ?? null;
}

export function savePlacePin(pactId: string, { latitude, longitude }: Coordinates): Promise<void> {
  return placePinStore.saveEntry(pactId, { coordinates: { latitude, longitude } });
}

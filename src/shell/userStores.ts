import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';
import { onboardingDraftStore } from '@/features/onboarding/model/onboardingDraft';
import { placePinStore } from '@/features/places/model/placePins';

/** The device-only data that is loaded for the signed-in user before the first screen. */
export const userStores = [checkInQueueStore, onboardingDraftStore, placePinStore];

import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';
import { onboardingDraftStore } from '@/features/onboarding/model/onboardingDraft';
import { placePinStore } from '@/features/places/model/placePins';
import { savingsRateStore } from '@/features/savings/model/savingsRates';
import { weightUnitStore } from '@/features/weight/model/weightUnit';

/** The device-only data that is loaded for the signed-in user before the first screen. */
export const userStores = [
  checkInQueueStore,
  onboardingDraftStore,
  placePinStore,
  savingsRateStore,
  weightUnitStore,
];

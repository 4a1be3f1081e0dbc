import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';

/** The device-only data that is loaded for the signed-in user before the first screen. */
export const userStores = [checkInQueueStore];

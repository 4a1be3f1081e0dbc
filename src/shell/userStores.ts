import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';
import { droppedPhotoStore } from '@/features/check-ins/model/droppedPhotos';
import { undoQueueStore } from '@/features/check-ins/model/undoQueue';
import { openedReviewStore } from '@/features/history/model/openedReview';
import { announcedUntilStore } from '@/features/local-notifications/model/announceInboxItems';
import { shownMissStore } from '@/features/misses/model/shownMisses';
import { moodDeletionStore, moodStore } from '@/features/mood/model/moodStore';
import { onboardingDraftStore } from '@/features/onboarding/model/onboardingDraft';
import { chatRepliesStore } from '@/features/pet-chat/model/chatReplies';
import { placePinStore } from '@/features/places/model/placePins';
import { pushPromptAnsweredStore } from '@/features/reminders/model/pushPermission';
import { reminderSettingsStore } from '@/features/reminders/model/reminderSettings';
import { savingsRateStore } from '@/features/savings/model/savingsRates';
import { weightUnitStore } from '@/features/weight/model/weightUnit';
import { draftStore } from '@/shared/storage/drafts';

/** The device-only data that is loaded for the signed-in user before the first screen. */
export const userStores = [
  announcedUntilStore,
  chatRepliesStore,
  checkInQueueStore,
  draftStore,
  droppedPhotoStore,
  moodDeletionStore,
  moodStore,
  onboardingDraftStore,
  openedReviewStore,
  placePinStore,
  pushPromptAnsweredStore,
  reminderSettingsStore,
  savingsRateStore,
  shownMissStore,
  undoQueueStore,
  weightUnitStore,
];

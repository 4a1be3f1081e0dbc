import { createUserStore } from '@/shared/storage/createUserStore';

/** The Monday of the latest week whose review the user has opened, or '' before the first. */
export const openedReviewStore = createUserStore<string>('opened-week-review', '');

export function markReviewOpened(weekStart: string): void {
  if (weekStart <= openedReviewStore.getValue()) return;
  openedReviewStore
    .updateValue(() => weekStart)
    .catch((error: unknown) => {
      console.warn(`Failed to store that the review of ${weekStart} was opened.`, error);
    });
}

import { hasReviewContent } from './buildWeekReview';
import { openedReviewStore } from './openedReview';
import { getLatestReviewWeek } from './reviewSchedule';
import { useWeekReview } from './useWeekReview';

/** The Monday of the latest review, or null once it is opened or when it has no content. */
export function useUnopenedReviewWeek(now: Date): string | null {
  const weekStart = getLatestReviewWeek(now);
  const isOpened = openedReviewStore.useValue() >= weekStart;
  const review = useWeekReview(weekStart);
  return !isOpened && review && hasReviewContent(review) ? weekStart : null;
}

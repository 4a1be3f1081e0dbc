export { WeekReviewScreen as default } from '@/features/week-review/WeekReviewScreen';

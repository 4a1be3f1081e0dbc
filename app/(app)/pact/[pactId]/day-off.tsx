export { DayOffScreen as default } from '@/features/day-off/DayOffScreen';

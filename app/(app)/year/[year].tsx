export { YearScreen as default } from '@/features/calendar/YearScreen';

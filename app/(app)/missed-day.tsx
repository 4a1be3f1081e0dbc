export { MissedDayScreen as default } from '@/features/missed-day/MissedDayScreen';

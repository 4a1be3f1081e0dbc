export { ReportHistoryScreen as default } from '@/features/safety/ReportHistoryScreen';

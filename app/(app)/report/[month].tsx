export { MonthReportScreen as default } from '@/features/insights/MonthReportScreen';

import { router } from 'expo-router';

/** Returns to the Calendar tab with `date` selected. */
export function openCalendar(date: string): void {
  router.dismissTo({ pathname: '/calendar', params: { date } });
}

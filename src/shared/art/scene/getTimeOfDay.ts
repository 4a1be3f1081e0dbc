export type TimeOfDay = 'dawn' | 'day' | 'dusk' | 'night';

/** Uses the device's local hour: dawn from 05:00, day from 08:00, dusk from 18:00, night from 21:00. */
export function getTimeOfDay(date: Date): TimeOfDay {
  const hour = date.getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 18 ? 'day' : 'dusk';
}

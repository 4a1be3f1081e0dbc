import { usePushPermission } from '@/features/reminders/model/pushPermission';
import { useReminderPlan } from '@/features/reminders/model/useReminderPlan';

/** The number of banners that `InAppReminders` draws. */
export function useInAppReminderCount(): number {
  const permission = usePushPermission();
  const dueCount = useReminderPlan()?.due.length ?? 0;
  return permission === 'denied' || permission === 'undetermined' ? dueCount : 0;
}

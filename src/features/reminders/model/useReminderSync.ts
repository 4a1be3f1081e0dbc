import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { useExactAlarmAccess } from './exactAlarmAccess';
import { usePushPermission } from './pushPermission';
import { listNotificationIds, syncReminders } from './syncReminders';
import { useReminderPlan } from './useReminderPlan';

/** Hands the plan to the system whenever it changes. */
export function useReminderSync(): void {
  const { push } = useAdapters();
  const isGranted = usePushPermission() === 'granted';
  // An alarm becomes exact only when it is scheduled again.
  const areAlarmsExact = useExactAlarmAccess().isAllowed;
  const plan = useReminderPlan();
  // The plan is a new object every minute, so the effect depends on its content.
  const planKey = plan && listNotificationIds(plan).join();

  const syncPlan = useEffectEvent(() => {
    if (!plan) return;
    syncReminders(push, plan).catch((error: unknown) => {
      console.warn('Scheduling reminders failed. The next change of the plan retries it.', error);
    });
  });

  useEffect(() => {
    if (isGranted) syncPlan();
  }, [areAlarmsExact, isGranted, planKey]);
}

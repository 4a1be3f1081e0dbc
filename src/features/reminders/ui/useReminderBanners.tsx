import type { ReactElement } from 'react';

import { openNotificationTarget } from '@/features/local-notifications/model/openNotificationTarget';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { formatTime } from '@/shared/time/format';
import { Banner } from '@/shared/ui/Banner';
import { Icon } from '@/shared/ui/Icon';

import { useExactAlarmAccess } from '../model/exactAlarmAccess';
import { usePushPermission } from '../model/pushPermission';
import { useReminderPlan } from '../model/useReminderPlan';

/** The due reminders of a user without notifications, or a warning that one may come too late. */
export function useReminderBanners(): ReactElement[] {
  const { tones } = useTheme();
  const permission = usePushPermission();
  const exactAlarmAccess = useExactAlarmAccess();
  const plan = useReminderPlan();
  if (permission === null || plan === null) return [];
  const icon = <Icon name="alarm" size={24} color={tones.warning.graphic} />;

  if (permission !== 'granted') {
    // Home has its own banner for a ready review.
    const checkInReminders = plan.due.filter(({ target }) => target.type === 'checkIn');
    return checkInReminders.map(({ id, title, target }) => (
      <Banner
        key={id}
        tone="warning"
        leading={icon}
        text={t('reminders.due', { title })}
        emphasis={title}
        actionTitle={t('reminders.action')}
        onPress={() => openNotificationTarget(target)}
      />
    ));
  }

  const timeSensitiveReminder = plan.pending.find(({ isTimeSensitive }) => isTimeSensitive);
  if (exactAlarmAccess.isAllowed || !timeSensitiveReminder) return [];
  const time = formatTime(timeSensitiveReminder.fireAt);
  return [
    <Banner
      key="exact-alarms"
      tone="warning"
      leading={icon}
      text={t('reminders.mayBeLate', { time })}
      emphasis={time}
      actionTitle={t('reminders.allowAlarms')}
      onPress={exactAlarmAccess.openSettings}
    />,
  ];
}

import type { ReactNode } from 'react';

import { openNotificationTarget } from '@/features/local-notifications/model/openNotificationTarget';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Banner } from '@/shared/ui/Banner';
import { Icon } from '@/shared/ui/Icon';

import { usePushPermission } from '../model/pushPermission';
import { useReminderPlan } from '../model/useReminderPlan';

/** The due reminders, for a user who gets no notifications. */
export function InAppReminders(): ReactNode {
  const { tones } = useTheme();
  const permission = usePushPermission();
  const plan = useReminderPlan();
  if (permission === null || permission === 'granted') return null;
  return plan?.due.map(({ id, title, target }) => (
    <Banner
      key={id}
      tone="warning"
      leading={<Icon name="alarm" size={24} color={tones.warning.graphic} />}
      text={t('reminders.due', { title })}
      emphasis={title}
      actionTitle={t(`reminders.action.${target.type}`)}
      onPress={() => openNotificationTarget(target)}
    />
  ));
}

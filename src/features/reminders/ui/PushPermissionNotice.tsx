import type { ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { SettingsNotice } from '@/shared/ui/SettingsNotice';

import { useExactAlarmAccess } from '../model/exactAlarmAccess';
import { requestPushPermission, usePushPermission } from '../model/pushPermission';

/** Says why reminders show in the app only or may come late, and offers the way to change that. */
export function PushPermissionNotice(): ReactNode {
  const { push } = useAdapters();
  const permission = usePushPermission();
  const exactAlarmAccess = useExactAlarmAccess();
  if (permission === 'denied') {
    return (
      <SettingsNotice icon="notifications-off-outline" text={t('reminders.settings.denied')} />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications-outline"
        tone="warning"
        text={t('reminders.settings.undetermined')}
        action={{
          title: t('reminders.settings.allow'),
          onPress: () => requestPushPermission(push),
        }}
      />
    );
  }
  if (exactAlarmAccess.isAllowed) return null;
  return (
    <Notice
      icon="alarm-outline"
      tone="warning"
      text={t('reminders.settings.inexact')}
      action={{ title: t('reminders.settings.allow'), onPress: exactAlarmAccess.openSettings }}
    />
  );
}

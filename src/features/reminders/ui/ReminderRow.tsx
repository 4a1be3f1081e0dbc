import { useState, type ReactNode } from 'react';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import { usePushPermission } from '../model/pushPermission';
import { getReminderSetting, reminderSettingsStore } from '../model/reminderSettings';
import { findNextWindow, getReminderTime } from '../model/reminderTimes';
import { ReminderSheet } from './ReminderSheet';

type Props = { pact: Pact };

export function ReminderRow({ pact }: Props): ReactNode {
  const setting = getReminderSetting(reminderSettingsStore.useValue(), pact.id);
  const day = findNextWindow(pact, useNow());
  const permission = usePushPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getCaption(): string {
    if (setting.mode === 'off') return t('reminders.row.off');
    if (!day) return t('reminders.row.on');
    const time = formatTime(getReminderTime(pact, day, setting));
    return t(permission === 'granted' ? 'reminders.row.at' : 'reminders.row.atInApp', { time });
  }

  return (
    <>
      <ListRow
        title={t('reminders.row.title')}
        caption={getCaption()}
        leading={<IconTile icon={setting.mode === 'off' ? 'notifications-off' : 'notifications'} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderSheet
          pact={pact}
          day={day}
          setting={setting}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

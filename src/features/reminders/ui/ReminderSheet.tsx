import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { TimeField } from '@/features/pact-types/setup/TimeField';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast';

import { saveReminderSetting, type ReminderSetting } from '../model/reminderSettings';
import { findTimeInWindow, getReminderTime, TIME_PATTERN } from '../model/reminderTimes';
import { PushPermissionNotice } from './PushPermissionNotice';

const MODES = ['suggested', 'custom', 'off'] as const;

/** Where the picker starts when no window is known yet. */
const INITIAL_TIME = '20:00';

type Props = {
  pact: Pact;
  /** The next window. There is none between rounds. */
  day: Day | undefined;
  setting: ReminderSetting;
  onClose: () => void;
};

/** Each change is saved at once. */
export function ReminderSheet({ pact, day, setting, onClose }: Props): ReactNode {
  function saveSetting(nextSetting: ReminderSetting): void {
    saveReminderSetting(pact.id, nextSetting).catch(showErrorToast);
  }

  function selectMode(mode: ReminderSetting['mode']): void {
    const time = day ? format(getReminderTime(pact, day, setting), TIME_PATTERN) : INITIAL_TIME;
    if (mode !== setting.mode) saveSetting(mode === 'custom' ? { mode, time } : { mode });
  }

  function renderExplanation(): ReactNode {
    if (!day) return <Text tone="neutral">{t('reminders.settings.noRound')}</Text>;
    const time = formatTime(getReminderTime(pact, day, setting));
    if (setting.mode === 'custom' && !findTimeInWindow(day, setting.time)) {
      const times = { time, opensAt: formatTime(day.opensAt), closesAt: formatTime(day.closesAt) };
      const text = t('reminders.settings.outsideWindow', times);
      return <Notice icon="information-circle-outline" tone="info" text={text} />;
    }
    return <Text tone="neutral">{t(`reminders.settings.${setting.mode}`, { time })}</Text>;
  }

  return (
    <Sheet title={t('reminders.row.title')} subtitle={pact.terms.title} onClose={onClose}>
      <Row wrap role="radiogroup" aria-label={t('reminders.settings.modes')}>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            fill
            text={t(`reminders.settings.mode.${mode}`)}
            isSelected={mode === setting.mode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </Row>
      {setting.mode === 'custom' && (
        <TimeField
          label={t('reminders.settings.timeLabel')}
          time={setting.time}
          onChange={(time) => saveSetting({ mode: 'custom', time })}
        />
      )}
      {renderExplanation()}
      {setting.mode !== 'off' && <PushPermissionNotice />}
      <Button title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

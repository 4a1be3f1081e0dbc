import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { getWindowInterval, type HealthRule } from '@/features/health/model/HealthRule';
import { listSleepSessions } from '@/features/health/model/samples';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';

/** The read extends this far on both sides of the window, to hold the whole night. */
const NIGHT_MARGIN_MS = hoursToMilliseconds(8);

export const wakeHealthRule: HealthRule = {
  subject: 'sleep',
  isRetroactive: true,
  async readFinding(health, day) {
    const window = getWindowInterval(day);
    const sleep = await health.readSleep({
      startMs: window.startMs - NIGHT_MARGIN_MS,
      endMs: window.endMs + NIGHT_MARGIN_MS,
    });
    // Sleep that begins after the deadline is a nap.
    const night = listSleepSessions(sleep)
      .filter(({ startMs }) => startMs <= window.endMs)
      .at(-1);
    if (!night) return null;

    const wakeTime = new Date(night.endMs);
    const summary = t('health.sleep.summary', { time: formatTime(wakeTime) });
    if (night.endMs < window.startMs) {
      const shortfall = t('health.sleep.tooEarly', { time: formatTime(day.opensAt) });
      return { summary, result: null, shortfall };
    }
    if (night.endMs > window.endMs) {
      const shortfall = t('health.sleep.tooLate', { time: formatTime(day.closesAt) });
      return { summary, result: null, shortfall };
    }
    return { summary, result: { checkedInAt: wakeTime.toISOString() } };
  },
};

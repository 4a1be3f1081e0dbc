import { useCheckInEvents } from '@/features/check-ins/model/useCheckInEvents';
import { useQueueSender } from '@/features/check-ins/model/useQueueSender';
import { useFeedEvents } from '@/features/feed/model/useFeedEvents';
import { useHelpEvents } from '@/features/help/model/useHelpEvents';
import { useHistorySync } from '@/features/history/model/useHistorySync';
import { useAnnouncedUntilUpdates } from '@/features/local-notifications/model/announceInboxItems';
import { useInboxEvents } from '@/features/notifications/model/useInboxEvents';
import { useNudgeToasts } from '@/features/nudges/ui/useNudgeToasts';
import { usePactRefresh } from '@/features/pacts/model/usePactRefresh';
import { useVoteEvents } from '@/features/polls/model/useVoteEvents';
import { useReminderSync } from '@/features/reminders/model/useReminderSync';
import { useTimeZoneReport } from '@/features/session/model/useTimeZoneReport';
import { useTreatEvents } from '@/features/treats/model/useTreatEvents';
import { useUsageStats } from '@/features/usage-stats/model/useUsageStats';
import { useWidgetSync } from '@/features/widget/model/useWidgetSync';

import { useContentVersion } from './useContentVersion';
import { useSocketConnection } from './useSocketConnection';

/** Runs what keeps a signed-in app current. It is a leaf, so its updates render no screen. */
export function BackgroundSync(): null {
  useSocketConnection();
  useContentVersion();
  useTimeZoneReport();
  useQueueSender();
  useCheckInEvents();
  useFeedEvents();
  useVoteEvents();
  useNudgeToasts();
  useHelpEvents();
  useHistorySync();
  useInboxEvents();
  usePactRefresh();
  useTreatEvents();
  useReminderSync();
  useAnnouncedUntilUpdates();
  useUsageStats();
  useWidgetSync();
  return null;
}

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { useCheckInSheetStore } from '@/features/pacts/model/checkInSheetStore';
import {
  pushPromptAnsweredStore,
  usePushPermission,
} from '@/features/reminders/model/pushPermission';

/** Whether the shell shows one of its sheets: the check-in or the notification prompt. */
export function useIsSheetOverHome(): boolean {
  const isCheckInOpen = useCheckInSheetStore((state) => state.pactId !== null);
  const isPermissionUndetermined = usePushPermission() === 'undetermined';
  const isPromptAnswered = pushPromptAnsweredStore.useValue();
  const pacts = useHome().data?.pacts ?? [];
  const isPromptDue = isPermissionUndetermined && !isPromptAnswered;
  return isCheckInOpen || (isPromptDue && pacts.some(({ round }) => round?.state === 'active'));
}

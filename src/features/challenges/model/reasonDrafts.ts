import { create } from 'zustand';

const draftStore = create<Record<string, string | undefined>>(() => ({}));

export function getReasonDraft(userId: string | null, checkInId: string): string {
  return draftStore.getState()[`${userId}/${checkInId}`] ?? '';
}

export function setReasonDraft(userId: string | null, checkInId: string, reason: string): void {
  draftStore.setState({ [`${userId}/${checkInId}`]: reason });
}

// `subjectId` is the id of the challenged check-in, or of the round of a day-off request.
import { create } from 'zustand';

const draftStore = create<Record<string, string | undefined>>(() => ({}));

export function getReasonDraft(userId: string | null, subjectId: string): string {
  return draftStore.getState()[`${userId}/${subjectId}`] ?? '';
}

export function setReasonDraft(userId: string | null, subjectId: string, reason: string): void {
  draftStore.setState({ [`${userId}/${subjectId}`]: reason });
}

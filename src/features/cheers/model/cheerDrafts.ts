import { create } from 'zustand';

import type { CheerTarget } from './cheerTarget';

/** `id` is set after a failed send, so that sending the same content again cannot duplicate it. */
export type CheerDraft = { id?: string; seal: string; text: string };

type DraftTarget = Pick<CheerTarget, 'roundId' | 'date' | 'targetUserId'>;

const draftStore = create<Record<string, CheerDraft | undefined>>(() => ({}));

function getDraftKey(
  senderId: string | null,
  { roundId, date, targetUserId }: DraftTarget,
): string {
  return [senderId, roundId, date, targetUserId].join('/');
}

export function getCheerDraft(
  senderId: string | null,
  target: DraftTarget,
): CheerDraft | undefined {
  return draftStore.getState()[getDraftKey(senderId, target)];
}

/** `undefined` clears the draft. */
export function setCheerDraft(
  senderId: string | null,
  target: DraftTarget,
  draft: CheerDraft | undefined,
): void {
  draftStore.setState({ [getDraftKey(senderId, target)]: draft });
}

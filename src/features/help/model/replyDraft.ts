import { clearDraft, getDraft, saveDraft } from '@/shared/storage/drafts';

import type { HelpReply } from '../api/helpApi';

export type ReplyDraft = { text: string };

/** The seal of a typed reply. The one-tap replies have others. */
export const WRITTEN_REPLY_SEAL = '🧡';

export function getReplyDraftKey(helpRequestId: string): string {
  return `help-reply/${helpRequestId}`;
}

/** Keeps the text of a typed reply that failed, unless the user has started another. */
export function restoreReplyDraft({ helpRequestId, seal, text }: HelpReply): void {
  const draftKey = getReplyDraftKey(helpRequestId);
  const isDraftEmpty = !getDraft<ReplyDraft>(draftKey)?.text;
  if (seal === WRITTEN_REPLY_SEAL && isDraftEmpty) saveDraft(draftKey, { text });
}

/** Drops a restored draft once a resend has delivered its text. */
export function clearRestoredDraft({ helpRequestId, text }: HelpReply): void {
  const draftKey = getReplyDraftKey(helpRequestId);
  if (getDraft<ReplyDraft>(draftKey)?.text === text) clearDraft(draftKey);
}

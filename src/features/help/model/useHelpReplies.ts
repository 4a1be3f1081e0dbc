import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useViewer } from '@/features/session/model/useViewer';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';

import { createHelpReply, type HelpReply, type HelpRequest } from '../api/helpApi';
import { addReply } from './helpRequests';
import { receiveHelpReply } from './receiveHelpReply';
import { clearRestoredDraft, restoreReplyDraft } from './replyDraft';

export type ReplyContent = Pick<HelpReply, 'seal' | 'text'>;

type HelpReplies = {
  /** The server's replies, then the viewer's that are in flight. */
  replies: HelpReply[];
  failures: { reply: HelpReply; error: Error | null }[];
  sendReply: (content: ReplyContent) => void;
  resendReply: (reply: HelpReply) => void;
};

export function useHelpReplies(request: HelpRequest): HelpReplies {
  const { clock, haptics } = useAdapters();
  const viewer = useViewer();
  const mutationKey = ['help-reply', request.id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: createHelpReply,
    // The screen lists a failure too, but can have closed by then.
    meta: { describeFailure: (reason) => t('help.replyFailedToast', { reason }) },
    onSuccess: (reply) => {
      clearRestoredDraft(reply);
      receiveHelpReply(reply);
    },
    onError: (_error, reply) => restoreReplyDraft(reply),
  });
  const attempts = useMutationState({
    filters: { mutationKey },
    select: ({ state: { variables, error } }) => ({ reply: variables as HelpReply, error }),
  });
  const undeliveredAttempts = [
    ...new Map(attempts.map((attempt) => [attempt.reply.id, attempt])).values(),
  ].filter(({ reply }) => request.replies.every(({ id }) => id !== reply.id));
  const pendingReplies = undeliveredAttempts.flatMap(({ reply, error }) => (error ? [] : [reply]));
  const failures = undeliveredAttempts.filter(({ error }) => error !== null);

  function sendReply(content: ReplyContent): void {
    if (!viewer) throw new Error('A help reply requires an onboarded user.');
    haptics.playEffect('selection');
    // The same words as a failed reply are its resend.
    const failure = failures.find(({ reply }) => reply.text === content.text);
    mutate({
      ...content,
      id: failure?.reply.id ?? randomUUID(),
      helpRequestId: request.id,
      pactId: request.pact.id,
      from: viewer,
      createdAt: clock.getNow().toISOString(),
    });
  }

  return {
    replies: pendingReplies.reduce(addReply, request).replies,
    failures,
    sendReply,
    resendReply: mutate,
  };
}

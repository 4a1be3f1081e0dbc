import { runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { notifyMembers } from '../inbox/notify.js';
import { assertPactOpen, createNotMemberError, requireMember } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { findRequest, insertReply, insertRequest, listReplies } from './queries.js';
import type { HelpReply, HelpReplyRequest, HelpRequest } from './schemas.js';
import { getHelpRequest } from './views.js';

export async function createHelpRequest(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
  id: string,
): Promise<HelpRequest> {
  // The limit is low, so resends on a weak connection must not use it up.
  const isResend = (await findRequest(dependencies.pool, caller.id, id)) !== null;
  if (!isResend) await dependencies.rateLimiter.consume('helpRequest', caller.id);
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const pact = await requireMember(transaction, pactId, caller.id);
    const { habit } = pact.terms;
    if (!getHabitRules(habit).hasHelpRequests) {
      throw new ApiError('help_not_allowed', `The pact type ${habit.type} has no help requests`);
    }
    assertPactOpen(pact);

    const isCreated = await insertRequest(transaction, { id, pactId, userId: caller.id }, now);
    const row = await findRequest(transaction, caller.id, id);
    if (row?.person.id !== caller.id || row.pact.id !== pactId) throw createIdConflictError();
    if (!isCreated) return getHelpRequest(transaction, caller.id, id);

    const request = { ...row, replies: [] };
    const notice = { type: 'help_requested', personId: caller.id, helpRequestId: id } as const;
    await notifyMembers(change, { pactId, exceptUserId: caller.id }, notice);
    change.afterCommit((publisher) =>
      publisher.publishContent({ pactId, authorIds: [caller.id] }, 'help:new', request),
    );
    return request;
  });
}

export function createHelpReply(
  dependencies: Dependencies,
  caller: Caller,
  helpRequestId: string,
  { id, seal, text }: HelpReplyRequest,
): Promise<HelpReply> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const request = await findRequest(transaction, caller.id, helpRequestId);
    if (!request) throw createNotMemberError();
    const requesterId = request.person.id;
    if (requesterId === caller.id) {
      throw new ApiError('help_reply_not_allowed', "The help request is the caller's own");
    }

    const fields = { helpRequestId, seal, text };
    const isCreated = await insertReply(transaction, { ...fields, id, userId: caller.id }, now);
    const replies = await listReplies(transaction, caller.id, [helpRequestId]);
    const reply = replies.find((candidate) => candidate.id === id);
    if (reply?.from.id !== caller.id) throw createIdConflictError();
    if (!isCreated) return reply;

    const { pactId } = reply;
    const notice = { type: 'help_replied', personId: caller.id, ...fields } as const;
    await notifyMembers(change, { pactId, userId: requesterId }, notice);
    const authorIds = [caller.id, requesterId];
    change.afterCommit((publisher) =>
      publisher.publishContent({ pactId, authorIds }, 'help:reply', reply),
    );
    return reply;
  });
}

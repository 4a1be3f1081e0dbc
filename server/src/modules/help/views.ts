import type { Database } from '../../db/query.js';
import { createNotMemberError, requireMember } from '../pacts/access.js';
import {
  findRequest,
  listPactRequests,
  listReplies,
  listWaitingRequests,
  type HelpRequestRow,
} from './queries.js';
import type { HelpRequest } from './schemas.js';

async function addReplies(
  database: Database,
  viewerId: string,
  requests: HelpRequestRow[],
): Promise<HelpRequest[]> {
  if (requests.length === 0) return [];
  const ids = requests.map((request) => request.id);
  const replies = await listReplies(database, viewerId, ids);
  return requests.map((request) => ({
    ...request,
    replies: replies.filter((reply) => reply.helpRequestId === request.id),
  }));
}

export async function getHelpRequest(
  database: Database,
  viewerId: string,
  id: string,
): Promise<HelpRequest> {
  const request = await findRequest(database, viewerId, id);
  if (!request) throw createNotMemberError();
  return { ...request, replies: await listReplies(database, viewerId, [id]) };
}

export async function listPactHelpRequests(
  database: Database,
  viewerId: string,
  pactId: string,
): Promise<HelpRequest[]> {
  await requireMember(database, pactId, viewerId);
  return addReplies(database, viewerId, await listPactRequests(database, viewerId, pactId));
}

export async function listWaitingHelpRequests(
  database: Database,
  viewerId: string,
  since: Date,
): Promise<HelpRequest[]> {
  return addReplies(database, viewerId, await listWaitingRequests(database, viewerId, since));
}

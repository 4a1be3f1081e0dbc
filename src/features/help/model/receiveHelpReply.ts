import type { HelpReply } from '../api/helpApi';
import { cacheHelpReply } from './helpQueries';
import { addReply } from './helpRequests';
import { updateHomeHelpRequests } from './homeHelpRequests';

/** Writes a reply into every cached copy of its request, Home's included. */
export function receiveHelpReply(reply: HelpReply): void {
  cacheHelpReply(reply);
  updateHomeHelpRequests((requests) => requests.map((request) => addReply(request, reply)));
}

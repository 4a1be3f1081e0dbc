import { callApi } from '@/shared/api/callApi';

import type { ManageAction } from '../model/manageAction';

export function sendManageAction(pactId: string, action: ManageAction): Promise<unknown> {
  const path = { pactId };
  switch (action.kind) {
    case 'leave':
      return callApi('post', '/pacts/{pactId}/leave', { path });
    case 'rotateCode':
      return callApi('post', '/pacts/{pactId}/invite-code', { path });
    case 'end':
      return callApi('post', '/pacts/{pactId}/end', { path });
    case 'archive':
      return callApi('post', '/pacts/{pactId}/archive', { path });
    case 'remove':
      return callApi('delete', '/pacts/{pactId}/members/{userId}', {
        path: { pactId, userId: action.person.id },
      });
    case 'transfer':
      return callApi('post', '/pacts/{pactId}/transfer', {
        path,
        body: { userId: action.person.id },
      });
  }
}

import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export async function fetchBlocks(): Promise<Schemas['Block'][]> {
  const { blocks } = await callApi('get', '/blocks', {});
  return blocks;
}

export function blockUser(userId: string): Promise<void> {
  return callApi('put', '/blocks/{userId}', { path: { userId } });
}

export function unblockUser(userId: string): Promise<void> {
  return callApi('delete', '/blocks/{userId}', { path: { userId } });
}

export async function fetchReports(): Promise<Schemas['Report'][]> {
  const { reports } = await callApi('get', '/reports', {});
  return reports;
}

export function createReport(body: Schemas['ReportRequest']): Promise<Schemas['Report']> {
  return callApi('post', '/reports', { body });
}

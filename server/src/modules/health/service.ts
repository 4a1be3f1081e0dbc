import { executeSql } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';

export async function getHealth({ pool }: Dependencies): Promise<{ status: 'ok' }> {
  await executeSql(pool, 'SELECT 1');
  return { status: 'ok' };
}

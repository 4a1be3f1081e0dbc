import { execute } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';

export async function getHealth({ pool }: Dependencies): Promise<{ status: 'ok' }> {
  await execute(pool, 'SELECT 1');
  return { status: 'ok' };
}

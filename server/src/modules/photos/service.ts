import type { Dependencies } from '../../dependencies.js';
import { createIdConflictError } from '../../domain/errors.js';
import { createNotMemberError } from '../pacts/access.js';
import type { Caller } from '../users/caller.js';
import { encodePhoto } from './encoding.js';
import { findVisiblePhoto, upsertPhoto } from './queries.js';

export async function savePhoto(
  { pool, clock }: Dependencies,
  caller: Caller,
  photoId: string,
  file: Buffer,
): Promise<void> {
  const photo = { id: photoId, userId: caller.id, jpeg: await encodePhoto(file) };
  if (!(await upsertPhoto(pool, photo, clock.now()))) throw createIdConflictError();
}

export async function getPhoto(
  { pool }: Dependencies,
  caller: Caller,
  photoId: string,
): Promise<Buffer> {
  const photo = await findVisiblePhoto(pool, photoId, caller.id);
  if (!photo) throw createNotMemberError();
  return photo.jpeg;
}

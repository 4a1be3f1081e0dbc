import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { DESTINATIONS } from '../../domain/postcards.js';
import type { PetSummary } from '../pets/schemas.js';
import { getPetSummary } from '../pets/summary.js';
import type { Caller } from '../users/caller.js';
import { listAlbumPostcards, listUnseenPostcards, updatePostcardAsSeen } from './queries.js';
import type { Album } from './schemas.js';

export async function getAlbum({ pool, clock }: Dependencies, caller: Caller): Promise<Album> {
  const reader = { userId: caller.id, now: clock.now() };
  const [albumPostcards, unseenPostcards] = await Promise.all([
    listAlbumPostcards(pool, reader),
    listUnseenPostcards(pool, reader),
  ]);
  const entries = DESTINATIONS.map((destination) => {
    const postcards = albumPostcards.filter((postcard) => postcard.destination === destination);
    return { destination, visitCount: postcards[0]?.visitNumber ?? 0, postcards };
  });
  return { entries, unseenPostcards };
}

export async function markPostcardSeen(
  { pool, clock }: Dependencies,
  caller: Caller,
  postcardId: string,
): Promise<PetSummary> {
  const now = clock.now();
  if (!(await updatePostcardAsSeen(pool, { userId: caller.id, now }, postcardId))) {
    throw new ApiError('not_found', 'postcardId: matches no arrived postcard of the caller');
  }
  return getPetSummary(pool, caller.id, now);
}

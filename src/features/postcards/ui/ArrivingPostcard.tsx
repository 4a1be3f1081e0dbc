import type { ReactNode } from 'react';

import { PopIn } from '@/features/pet/ui/PopIn';
import type { Schemas } from '@/shared/api/types';

import { useMarkPostcardSeen } from '../model/albumQuery';
import { PostcardView } from './PostcardView';

type Props = { postcard: Schemas['Postcard'] };

/** Animates a new postcard in, and marks it as seen. */
export function ArrivingPostcard({ postcard }: Props): ReactNode {
  useMarkPostcardSeen(postcard.id);
  return (
    <PopIn key={postcard.id}>
      <PostcardView postcard={postcard} />
    </PopIn>
  );
}

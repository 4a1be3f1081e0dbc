import { useState } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { PhotoSource } from '@/shared/adapters/Photos';

export type PhotoDraftState =
  | { status: 'empty' | 'choosing' | 'picking' | 'cameraDenied' | 'failed' }
  | { status: 'picked'; uri: string };

export type PhotoDraft = {
  state: PhotoDraftState;
  showSources: () => void;
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
};

/** The photo of a check-in that has not been submitted yet. */
export function usePhotoDraft(): PhotoDraft {
  const { photos } = useAdapters();
  const [state, setState] = useState<PhotoDraftState>({ status: 'empty' });

  async function requestPhoto(source: PhotoSource): Promise<PhotoDraftState> {
    if (source === 'camera' && (await photos.requestCameraPermission()) !== 'granted') {
      return { status: 'cameraDenied' };
    }
    const uri = await photos.pickPhoto(source);
    return uri === null ? { status: 'choosing' } : { status: 'picked', uri };
  }

  return {
    state,
    showSources: () => setState({ status: 'choosing' }),
    pickPhoto(source) {
      setState({ status: 'picking' });
      requestPhoto(source).then(setState, (error: unknown) => {
        console.warn(`Picking a photo from the ${source} failed.`, error);
        setState({ status: 'failed' });
      });
    },
    removePhoto: () => setState({ status: 'empty' }),
  };
}

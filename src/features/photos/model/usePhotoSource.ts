import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSessionStore } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';

import { getPhotoPath } from '../api/photosApi';

/** The local file while the photo is queued, and the server's copy afterwards. */
export function usePhotoSource(photoId: string): ImageSource | null {
  const { apiUrl, photos } = useAdapters();
  const session = useSessionStore((state) => state.session);
  const fileUri = session && photos.findFileUri({ userId: session.userId, photoId });
  return useMemo(() => {
    if (!session) return null;
    if (fileUri !== null) return { uri: fileUri };
    return {
      uri: apiUrl + getPhotoPath(photoId),
      headers: { Authorization: `Bearer ${session.token}` },
    };
  }, [apiUrl, fileUri, photoId, session]);
}

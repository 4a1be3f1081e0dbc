import { httpClient } from '@/shared/api/httpClient';
import type { Schemas } from '@/shared/api/types';

const UPLOAD_TIMEOUT_MS = 60_000;

export const PHOTO_FIELD_NAME: keyof Schemas['PhotoUpload'] = 'photo';

export function getPhotoPath(photoId: string): string {
  return `/photos/${photoId}`;
}

export async function uploadPhoto(photoId: string, formData: FormData): Promise<void> {
  await httpClient.put(getPhotoPath(photoId), formData, {
    // Axios defaults to a URL-encoded type, which Android refuses for a multipart body.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

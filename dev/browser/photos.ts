import type { PhotoKey, Photos } from '@/shared/adapters/Photos';

import { PHOTO_STORAGE_PREFIX, recordDeviceCall } from './controls';
import { getPermission, requestPermission } from './permissions';
import { drawSamplePhoto } from './samplePhoto';

function getStorageKey({ userId, photoId }: PhotoKey): string {
  return `${PHOTO_STORAGE_PREFIX}${userId}.${photoId}`;
}

/** Both sources give a drawn picture at once. Its file is a data URL in localStorage. */
export const photos: Photos = {
  getCameraPermission: () => getPermission('camera'),
  requestCameraPermission: () => requestPermission('camera'),
  pickPhoto: async () => drawSamplePhoto(),
  saveFile: (key, uri) => localStorage.setItem(getStorageKey(key), uri),
  findFileUri: (key) => localStorage.getItem(getStorageKey(key)),
  deleteFile: (key) => localStorage.removeItem(getStorageKey(key)),
  deleteUserFiles: (userId) =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PHOTO_STORAGE_PREFIX + userId))
      .forEach((key) => localStorage.removeItem(key)),
  async createFormData(fieldName, uri) {
    const formData = new FormData();
    formData.append(fieldName, await (await fetch(uri)).blob(), 'photo.jpg');
    return formData;
  },
  clearImageCache: async () => recordDeviceCall('clearImageCache'),
};

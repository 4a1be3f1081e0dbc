import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoKey, Photos } from '@/shared/adapters/Photos';
import { LIMITS } from '@/shared/api/limits.gen';

const JPEG_QUALITY = 0.8;

const PICKERS = { camera: launchCameraAsync, library: launchImageLibraryAsync };

// Paths are derived on each use, because iOS moves the app's container at an update.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'queued-photos', userId);
}

function getFile({ userId, photoId }: PhotoKey): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

/** The manipulator encodes decoded pixels, so the source's EXIF data and location are not copied. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size has the EXIF orientation applied.
  const original = await context.renderAsync();
  const { width, height } = original;
  const edge = LIMITS.photoEdgePixels;
  if (Math.max(width, height) > edge) {
    context.resize(width >= height ? { width: edge } : { height: edge });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes 50 MB or more, which would otherwise wait for the garbage collector.
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return uri;
}

export const photos: Photos = {
  getCameraPermission: async () => (await getCameraPermissionsAsync()).status,
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).status,
  async pickPhoto(source) {
    const asset = (await PICKERS[source]({ mediaTypes: 'images' })).assets?.[0];
    return asset ? encodeJpeg(asset.uri) : null;
  },
  saveFile(key, uri) {
    getUserDirectory(key.userId).create({ intermediates: true, idempotent: true });
    new File(uri).copy(getFile(key));
  },
  findFileUri(key) {
    const file = getFile(key);
    return file.exists ? file.uri : null;
  },
  deleteFile(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
  deleteUserFiles(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
  async createFormData(fieldName, uri) {
    const formData = new FormData();
    // React Native streams a part that is given by its URI. The DOM's types know only Blob.
    formData.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return formData;
  },
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';
import type { PhotoKey, Photos } from '@/shared/adapters/Photos';

export type FakePhotos = Photos & { files: Set<string> };

const getDirectoryUri = (userId: string) => `file:///documents/${userId}/`;
const getFileUri = ({ userId, photoId }: PhotoKey) => `${getDirectoryUri(userId)}${photoId}.jpg`;

export function createFakePhotos(cameraPermission: PermissionStatus = 'granted'): FakePhotos {
  const files = new Set<string>();
  return {
    files,
    getCameraPermission: jest.fn(async () => cameraPermission),
    requestCameraPermission: jest.fn(async () => cameraPermission),
    pickPhoto: jest.fn(async () => 'file:///cache/picked.jpg'),
    saveFile: jest.fn((key) => void files.add(getFileUri(key))),
    findFileUri: (key) => (files.has(getFileUri(key)) ? getFileUri(key) : null),
    deleteFile: (key) => void files.delete(getFileUri(key)),
    deleteUserFiles: jest.fn((userId) =>
      files.forEach((uri) => uri.startsWith(getDirectoryUri(userId)) && files.delete(uri)),
    ),
    createFormData: async () => new FormData(),
    clearImageCache: jest.fn(async () => {}),
  };
}

import type { PermissionStatus } from './PermissionStatus';

export type PhotoSource = 'camera' | 'library';

export type PhotoKey = { userId: string; photoId: string };

/** The camera, the photo library, and the files of photos that wait for their upload. */
export type Photos = {
  getCameraPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  requestCameraPermission: () => Promise<PermissionStatus>;
  /**
   * Resolves to the URI of a temporary JPEG, resized and without metadata, or to null when the user
   * cancels. The library needs no permission.
   */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Copies a picked photo to storage that the system never purges. */
  saveFile: (key: PhotoKey, uri: string) => void;
  findFileUri: (key: PhotoKey) => string | null;
  /** Does nothing when the file does not exist. */
  deleteFile: (key: PhotoKey) => void;
  deleteUserFiles: (userId: string) => void;
  /** A multipart body whose field `fieldName` holds the JPEG at `uri`. */
  createFormData: (fieldName: string, uri: string) => Promise<FormData>;
  /** Removes the downloaded photos from memory and disk. */
  clearImageCache: () => Promise<void>;
};
